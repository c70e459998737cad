import type { HeldReason, Payday } from '../records/payday';

export type PaydayState = Exclude<Payday['status'], 'held'> | HeldReason;

/** Its status, with each kind of hold told apart. */
export const stateOf = ({
  status,
  heldReason,
}: Pick<Payday, 'status' | 'heldReason'>): PaydayState =>
  status === 'held' ? heldReason ?? 'unanswered' : status;

/** On its way to being paid. A declined or unanswered one is not, unless a parent comes back to it. */
export const isComing = (payday: Payday) =>
  ['pending', 'approved', 'failed', 'unfunded'].includes(stateOf(payday));

/** How a decision names the build that it was made on. */
export const paydaySeen = ({ id, revision }: Payday) => ({
  paydayId: id,
  revision,
});

/** Where an approval takes a payday. */
export function outcomeOfApproval(
  { totalCents }: Payday,
  balanceCents: number,
  isDue: boolean,
): Pick<Payday, 'status' | 'heldReason'> {
  return balanceCents < totalCents
    ? { status: 'held', heldReason: 'unfunded' }
    : { status: isDue ? 'paid' : 'approved', heldReason: null };
}

export const waitsForParent = ({ status }: Payday) =>
  status === 'pending' || status === 'held';
