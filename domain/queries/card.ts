import { select } from '../query';
import { CardPurchases, Cards } from '../records/card';
import { MAX_CHILDREN } from './family';

const RECENT_PURCHASES = 20;
const MAX_HOLDS = 100;

/** Ordered and frozen cards count as open. A child has at most one. */
export const openCards = () =>
  select(Cards, {
    where: [['status', 'in', ['ordered', 'active', 'frozen']]],
    limit: MAX_CHILDREN,
  });

export const latestCardOf = (childId: string) =>
  select(Cards, {
    where: [['childId', '==', childId]],
    orderBy: [['serial', 'desc']],
    limit: 1,
  });

export const openHoldsOf = (childId: string) =>
  select(CardPurchases, {
    where: [
      ['childId', '==', childId],
      ['status', '==', 'held'],
    ],
    limit: MAX_HOLDS,
  });

export const recentPurchasesOf = (childId: string) =>
  select(CardPurchases, {
    where: [['childId', '==', childId]],
    orderBy: [['createdAt', 'desc']],
    limit: RECENT_PURCHASES,
  });
