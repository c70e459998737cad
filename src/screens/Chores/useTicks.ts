import type { ChoreInstance } from '../../../domain/records/chores';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { describeCause } from '../../i18n/describeCause';
import { queueTick } from '../../store/tickQueue';

/** What a child can do to one of their chores, with or without a connection. */
export function useTicks(instance: ChoreInstance) {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const queue = (call: 'tickChore' | 'undoTick') => async () => {
    const cause = await dispatch(queueTick(call, instance));
    if (cause) {
      toast.show(describeCause(cause));
    }
  };
  return { tick: queue('tickChore'), undo: queue('undoTick') };
}
