import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useChildren } from '../../hooks/useFamily';

/** Leads a family without children to Add Child, once a launch. Says whether that is settled. */
export function useFirstChildPrompt() {
  const navigation = useNavigation();
  const count = useChildren().data?.length;
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    if (settled || count === undefined) {
      return;
    }
    if (count === 0) {
      navigation.navigate('ChildForm', {});
    }
    setSettled(true);
  }, [settled, count, navigation]);
  return settled;
}
