import type { Day } from '../days';
import { select } from '../query';
import { Charts, Instances } from '../records/chores';
import { Areas } from '../records/ledger';
import { Bonuses } from '../records/money';
import { PaydayLines, Paydays } from '../records/payday';
import { MAX_CHILDREN } from './family';
import { MAX_QUEUED_BONUSES } from './money';

/** What does not fit in one payday joins the next. */
export const MAX_PAYDAY_CHORES = 3000;

/** Past this many, the oldest come into view as newer ones are settled. */
export const MAX_OPEN_PAYDAYS = 52;

/** Built, and neither paid nor cancelled. Newest first. */
export const openPaydays = () =>
  select(Paydays, {
    where: [['status', 'in', ['pending', 'approved', 'held', 'failed']]],
    orderBy: [['weekEnding', 'desc']],
    limit: MAX_OPEN_PAYDAYS,
  });

/** Those that the clock will change. A held one waits for a parent instead. */
export const runningPaydays = () =>
  select(Paydays, {
    where: [['status', 'in', ['pending', 'approved', 'failed']]],
    limit: MAX_OPEN_PAYDAYS,
  });

export const unfundedPaydays = () =>
  select(Paydays, {
    where: [['heldReason', '==', 'unfunded']],
    orderBy: [['weekEnding', 'asc']],
    limit: MAX_OPEN_PAYDAYS,
  });

export const paydaysCancelledBefore = (nextBuild: Day) =>
  select(Paydays, {
    where: [['cancelledBefore', '==', nextBuild]],
    limit: MAX_OPEN_PAYDAYS,
  });

export const linesOfPayday = (paydayId: string) =>
  select(PaydayLines, {
    where: [['paydayId', '==', paydayId]],
    limit: MAX_CHILDREN,
  });

/** Newest first. */
export const paySlipsOf = (childId: string, limit: number) =>
  select(PaydayLines, {
    where: [['childId', '==', childId]],
    orderBy: [['paydayId', 'desc']],
    limit,
  });

export const PAY_SLIPS_A_PAGE = 12;

export const paySlipsBefore = (childId: string, paydayId: Day) => ({
  ...paySlipsOf(childId, PAY_SLIPS_A_PAGE),
  startAfter: [paydayId],
});

/** A query, because the rules refuse a child a record that does not exist. */
export const paySlip = (childId: string, paydayId: string) =>
  select(PaydayLines, {
    where: [
      ['childId', '==', childId],
      ['paydayId', '==', paydayId],
    ],
    limit: 1,
  });

/** With null, the approved chores that no payday has taken yet. */
export const choresOfPayday = (paydayId: string | null) =>
  select(Instances, {
    where: [
      ['status', '==', 'approved'],
      ['paydayId', '==', paydayId],
    ],
    limit: MAX_PAYDAY_CHORES,
  });

/** With null, the queued bonuses that no payday has taken yet. */
export const bonusesOfPayday = (paydayId: string | null) =>
  select(Bonuses, {
    where: [
      ['status', '==', 'queued'],
      ['paydayId', '==', paydayId],
    ],
    limit: MAX_CHILDREN * MAX_QUEUED_BONUSES,
  });

export const saveAreas = () =>
  select(Areas, { where: [['kind', '==', 'save']], limit: 2 * MAX_CHILDREN });

/** Every child's, from one week to the last that is planned. */
export const chartsFrom = (weekEnding: Day) =>
  select(Charts, {
    where: [['weekEnding', '>=', weekEnding]],
    limit: 3 * MAX_CHILDREN,
  });
