import type { AreaKind } from './money';
import type { Actor, Family } from './records/family';

export const moveNeedsApproval = (
  family: Family,
  mover: Actor['role'],
  from: AreaKind,
) => family.requireSaveApproval && mover === 'child' && from === 'save';

export type Move = Record<'from' | 'to', AreaKind>;

/** Choosing the area that is at the other end turns the move round. */
export function withEnd(move: Move, end: keyof Move, area: AreaKind): Move {
  const chosen = { ...move, [end]: area };
  return chosen.from === chosen.to ? { from: move.to, to: move.from } : chosen;
}
