import { sumBy } from 'es-toolkit';
import { useWaitingChores } from '../../hooks/useWaitingChores';
import { useWaitingRequests } from '../../hooks/useWaitingRequests';
import { useOpenPaydays } from '../Payday/useOpenPaydays';

/** How much waits for a parent, in all and by kind. Undefined until every kind is known. */
export function useWaiting() {
  const chores = useWaitingChores().data;
  const requests = useWaitingRequests().data;
  const paydays = useOpenPaydays();
  if (!chores || !requests || !paydays.data) {
    return undefined;
  }
  const kinds = [
    { kind: 'chores', count: chores.length },
    { kind: 'requests', count: requests.length },
    { kind: 'paydays', count: paydays.waiting },
  ] as const;
  return {
    kinds: kinds.filter(({ count }) => count > 0),
    total: sumBy(kinds, ({ count }) => count),
  };
}
