import { inChartOrder } from '../../domain/chores/charts';
import { canUndo, isDone, ticked, undone } from '../../domain/chores/states';
import type { Day } from '../../domain/days';
import type { ChoreInstance } from '../../domain/records/chores';
import type { Cause } from '../../domain/refusal';
import { isUnsent, type TickEntry } from './ticks';

export interface ShownInstance extends ChoreInstance {
  /** It shows a change that is only on this device so far. */
  unsent?: boolean;
  /** Why the server turned down the child's last change to it. */
  refusal?: Cause;
}

/** An entry shows until the server's own copy has moved past the revision that it was made on. */
function applyEntry(row: ShownInstance, entry: TickEntry): ShownInstance {
  const { call, note, refusal } = entry;
  const { revision } = entry.instance;
  const unsent = isUnsent(entry);
  if (refusal) {
    return { ...row, refusal };
  }
  if (row.revision > revision) {
    return row;
  }
  if (call === 'tickChore') {
    return isDone(row)
      ? row
      : { ...ticked({ ...row, revision }, note), unsent };
  }
  if (!canUndo(row)) {
    return row;
  }
  return { ...(call === 'undoTick' ? undone(row) : { ...row, note }), unsent };
}

/** The instances as the server will have them once it has the queue, and has caught up with `today`. */
export function withTicks(
  instances: ChoreInstance[],
  entries: TickEntry[],
  today: Day,
): ShownInstance[] {
  const rows = new Map<string, ShownInstance>(
    instances.map(instance => [instance.id, instance]),
  );
  const known = new Set(rows.keys());
  for (const entry of entries) {
    const { id } = entry.instance;
    rows.set(id, applyEntry(rows.get(id) ?? entry.instance, entry));
  }
  return [...rows.values()]
    .filter(row => known.has(row.id) || isDone(row))
    .flatMap<ShownInstance>(row => {
      if (row.status !== 'open' || row.dueDate >= today) {
        return row;
      }
      return row.offered ? [] : { ...row, status: 'missed' };
    })
    .sort(inChartOrder);
}
