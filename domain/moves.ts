import type { AreaKind } from './money';
import type { Actor, Family } from './records/family';

export const moveNeedsApproval = (
  family: Family,
  mover: Actor['role'],
  from: AreaKind,
) => family.requireSaveApproval && mover === 'child' && from === 'save';
