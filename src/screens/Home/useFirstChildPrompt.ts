import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useChildren } from '../../hooks/useFamily';

/**
 * Navigates to `ChildForm` if the first result of the children query is empty and the calling
 * screen still has focus. Returns true after that result has been checked.
 */
export function useFirstChildPrompt() {
  const navigation = useNavigation();
  const childCount = useChildren().data?.length;
  const [hasChecked, setHasChecked] = useState(false);
  useEffect(() => {
    if (hasChecked || childCount === undefined) {
      return;
    }
    if (childCount === 0 && navigation.isFocused()) {
      navigation.navigate('ChildForm', {});
    }
    setHasChecked(true);
  }, [hasChecked, childCount, navigation]);
  return hasChecked;
}
