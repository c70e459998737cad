import { pick, sortBy } from 'es-toolkit';
import { addDays, instantOf, weekEndingOf, type Day } from '../days';
import { splitPay, sumCents, ZERO } from '../money';
import type { ChoreInstance } from '../records/chores';
import { splitOf, type Child, type Family } from '../records/family';
import type { Area } from '../records/ledger';
import type { Bonus } from '../records/money';
import { lineId, type PaydayLine, type Rollover } from '../records/payday';
import { weeklyInterest } from './interest';

/** All that no payday has taken yet. */
export interface Earnings {
  family: Pick<Family, 'utcOffsets' | 'textTime'>;
  children: Child[];
  approved: ChoreInstance[];
  waiting: ChoreInstance[];
  bonuses: Bonus[];
  saveAreas: Area[];
}

function rolloverOf(
  { dueDate, createdAt, decidedAt }: ChoreInstance,
  child: Child,
  { utcOffsets, textTime }: Earnings['family'],
): Rollover {
  const ownFriday = weekEndingOf(dueDate);
  const builtAt = instantOf(utcOffsets, addDays(ownFriday, -1), textTime);
  if (ownFriday < child.firstPayday) {
    return 'beforeFirstPayday';
  }
  if ((createdAt ?? 0) >= builtAt) {
    return 'doneAfterBuild';
  }
  return (decidedAt ?? 0) >= builtAt ? 'approvedAfterBuild' : 'notPaidThen';
}

const onSlip = (instance: ChoreInstance) =>
  pick(instance, ['id', 'title', 'icon', 'dueDate', 'valueCents']);

function lineFor(child: Child, weekEnding: Day, all: Earnings): PaydayLine {
  const own = <T extends { childId: string }>(records: T[]) =>
    records.filter(({ childId }) => childId === child.id);
  const byDay = (instances: ChoreInstance[]) =>
    sortBy(own(instances), ['dueDate', 'title']);

  const chores = byDay(all.approved).map(instance => ({
    ...onSlip(instance),
    rolledOver:
      weekEndingOf(instance.dueDate) < weekEnding
        ? rolloverOf(instance, child, all.family)
        : null,
  }));
  const bonuses = sortBy(own(all.bonuses), ['createdAt']).map(bonus =>
    pick(bonus, ['id', 'message', 'amountCents']),
  );
  const saveCents = own(all.saveAreas)[0]?.balanceCents ?? ZERO;
  const earned = {
    choreCents: sumCents(chores.map(chore => chore.valueCents)),
    allowanceCents: child.allowanceCents,
    bonusCents: sumCents(bonuses.map(bonus => bonus.amountCents)),
    interestCents: weeklyInterest(saveCents, child.interestBasisPoints),
  };
  const totalCents = sumCents(Object.values(earned));
  return {
    id: lineId(weekEnding, child.id),
    paydayId: weekEnding,
    childId: child.id,
    ...earned,
    totalCents,
    split: splitOf(child),
    parts: splitPay(totalCents, splitOf(child)),
    chores,
    bonuses,
    interestOn: { saveCents, basisPoints: child.interestBasisPoints },
    waiting: byDay(all.waiting).map(onSlip),
    paidAt: null,
    openedAt: null,
  };
}

/** What each child gets if the payday is built now. The build and the estimate both use it. */
export const paydayLines = (weekEnding: Day, earnings: Earnings) =>
  earnings.children
    .filter(child => child.firstPayday <= weekEnding)
    .map(child => lineFor(child, weekEnding, earnings));

export const totalOf = (amounts: readonly { totalCents: number }[]) =>
  sumCents(amounts.map(({ totalCents }) => totalCents));
