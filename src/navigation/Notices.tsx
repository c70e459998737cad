import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Notice } from '../../domain/notices';
import { useOnline } from '../hooks/useOnline';
import { useSession } from '../hooks/useSession';
import { useAppDispatch } from '../hooks/useStore';
import { followNotices, registerForPush } from '../store/notices';
import { navigationRef } from './navigationRef';
import { getNoticeDestination } from './noticeDestination';

/** Goes after the navigator, so that a tap which launched the app finds the screens ready. */
export function Notices() {
  const dispatch = useAppDispatch();
  const session = useSession();
  const online = useOnline();

  useEffect(() => {
    if (online) {
      dispatch(registerForPush(session.deviceId));
    }
  }, [dispatch, online, session]);

  useEffect(() => {
    function open(notice: Notice) {
      const [name, params = {}] = getNoticeDestination(notice, session);
      navigationRef.dispatch(
        CommonActions.navigate(name, params, { pop: true }),
      );
    }
    return dispatch(followNotices(session.userId, open));
  }, [dispatch, session]);

  return null;
}
