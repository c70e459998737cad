import { select } from '../query';
import { Bonuses } from '../records/money';

export const MAX_QUEUED_BONUSES = 20;

export const queuedBonusesOf = (childId: string) =>
  select(Bonuses, {
    where: [
      ['childId', '==', childId],
      ['status', '==', 'queued'],
    ],
    limit: MAX_QUEUED_BONUSES,
  });

export const latestBonuses = (childId: string, limit: number) =>
  select(Bonuses, {
    where: [['childId', '==', childId]],
    orderBy: [['changedAt', 'desc']],
    limit,
  });
