import { useEffect, useState } from 'react';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch } from '../../hooks/useStore';
import { send } from '../../store/send';

/** True until the server says that it has no issuer, so that the screen never waits for this. */
export function useCardsAvailable() {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [available, setAvailable] = useState(true);
  useEffect(() => {
    if (online) {
      dispatch(send('cardAvailability', {})).then(
        outcome => outcome.ok && setAvailable(outcome.result.available),
      );
    }
  }, [dispatch, online]);
  return available;
}
