import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { askToShowNotices } from '../../store/notices';

/**
 * Asks to show notices once the screen is in front, and looks again on each return to the app, as
 * from the phone's settings.
 */
export function useNoticePermission() {
  const dispatch = useAppDispatch();
  const [denied, setDenied] = useState(false);
  useFocusEffect(
    useCallback(() => {
      const ask = async () =>
        setDenied((await dispatch(askToShowNotices())) === false);
      ask();
      const listener = AppState.addEventListener('change', state => {
        if (state === 'active') {
          ask();
        }
      });
      return () => listener.remove();
    }, [dispatch]),
  );
  return { denied };
}
