import type { Day } from '../days';
import type { ChoreInstance } from '../records/chores';

export type Verdict = 'approved' | 'rejected';

/** The part of an instance that a tick or a decision fills in. */
export const UNTOUCHED = {
  status: 'open',
  note: '',
  submittedBy: null,
  syncedLate: false,
  decidedBy: null,
  decidedAt: null,
  reason: '',
  createdAt: null,
} as const;

/** Only a device's clock vouches for a late tick, so even a trusted one waits for a parent. */
export const ticked = (
  instance: ChoreInstance,
  note: string,
  syncedLate = false,
): ChoreInstance => ({
  ...instance,
  ...UNTOUCHED,
  status:
    instance.trusted && !syncedLate && !instance.sentBack
      ? 'approved'
      : 'submitted',
  revision: instance.revision + 1,
  note,
  syncedLate,
});

export const undone = (instance: ChoreInstance): ChoreInstance => ({
  ...instance,
  ...UNTOUCHED,
  revision: instance.revision + 1,
});

export const isDone = ({ status }: ChoreInstance) =>
  status === 'submitted' || status === 'approved';

export const canRelease = ({ claimed, status }: ChoreInstance) =>
  claimed && status === 'open';

/** A trusted chore's approval is nobody's decision, so it can be undone too. */
export const canUndo = (instance: ChoreInstance) =>
  isDone(instance) && !instance.decidedBy && !instance.paydayId;

/** Approving what is open ticks it for the child, and approving what was missed credits it. */
export const canDecide = (
  instance: ChoreInstance,
  verdict: Verdict,
  today: Day,
) =>
  (instance.dueDate <= today || instance.status !== 'open') &&
  !instance.offered &&
  !instance.paydayId &&
  (verdict === 'approved' ? instance.status !== 'approved' : isDone(instance));

/** The Friday that pays an approved chore. */
export const paydayOf = ({ paydayId }: ChoreInstance, nextBuild: Day): Day =>
  paydayId ?? nextBuild;

/** How a tick or a decision names the state that it was made on. */
export const asSeen = ({ id, revision }: ChoreInstance) => ({
  instanceId: id,
  revision,
});
export type Seen = ReturnType<typeof asSeen>;
