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
  const [hasCheckedChildCount, setHasCheckedChildCount] = useState(false);
  useEffect(() => {
    if (hasCheckedChildCount || childCount === undefined) {
      return;
    }
    if (childCount === 0 && navigation.isFocused()) {
      navigation.navigate('ChildForm', {});
    }
    setHasCheckedChildCount(true);
  }, [hasCheckedChildCount, childCount, navigation]);
  return hasCheckedChildCount;
}
