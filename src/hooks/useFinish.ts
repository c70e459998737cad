import { useNavigation } from '@react-navigation/native';
import { useToast } from './useToast';

/** Says what happened and leaves the form. A late answer must not close whichever screen is open by then. */
export function useFinish() {
  const navigation = useNavigation();
  const toast = useToast();
  return (text?: string) => {
    if (text) {
      toast.show(text);
    }
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  };
}
