import type { HeldReason, Payday } from '../records/payday';

export type PaydayState = Exclude<Payday['status'], 'held'> | HeldReason;

/** Its status, with each kind of hold told apart. */
export const stateOf = ({
  status,
  heldReason,
}: Pick<Payday, 'status' | 'heldReason'>): PaydayState =>
  status === 'held' ? heldReason ?? 'unanswered' : status;
