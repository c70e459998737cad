import { select } from '../query';
import { GivingTotals } from '../records/giving';

export const givingOf = (childId: string) =>
  select(GivingTotals, { where: [['childId', '==', childId]], limit: 1 });
