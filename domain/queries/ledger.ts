import { AREA_KINDS } from '../money';
import { select } from '../query';
import { Areas } from '../records/ledger';

export const areasOf = (childId: string) =>
  select(Areas, {
    where: [['childId', '==', childId]],
    limit: AREA_KINDS.length,
  });
