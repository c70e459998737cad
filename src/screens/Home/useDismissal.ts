import { useSession } from '../../hooks/useSession';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deviceChanged } from '../../store/device';

/** A hint that a person puts away stays away on this device. */
export function useDismissal(hint: 'firstSteps' | 'noticesOff') {
  const dispatch = useAppDispatch();
  const { userId } = useSession();
  const dismissedBy = useAppSelector(state => state.device.dismissedBy);
  return {
    dismissed: dismissedBy?.[hint] === userId,
    dismiss: () =>
      dispatch(
        deviceChanged({ dismissedBy: { ...dismissedBy, [hint]: userId } }),
      ),
  };
}
