import { sumBy, union } from 'es-toolkit';
import { DAY, HOUR } from '../../../domain/days';
import { AREA_KINDS } from '../../../domain/money';
import {
  BATCH,
  outboxOf,
  pendingSince,
  recordsAfter,
  unauditedTransactions,
} from '../../../domain/queries/household';
import { runningPaydays } from '../../../domain/queries/payday';
import { Families } from '../../../domain/records/family';
import { AUDIT_ID, Audits } from '../../../domain/records/household';
import { areaId, Areas, Transactions } from '../../../domain/records/ledger';
import { Reader } from '../core/reader';
import { transact, type Work } from '../core/work';
import { familyFunds } from '../ledger/balances';
import type { Step } from '../schedule/step';

/** Under the shortest day, so the audit joins the run that each midnight brings anyway. */
const AUDIT_GAP = 20 * HOUR;
const PATIENCE = 7 * DAY;
/** A shop may keep a hold for 30 days. */
const HOLD_PATIENCE = 31 * DAY;
/** From the start of its Friday in UTC: by then that Friday is over in every zone. */
const PAYDAY_PATIENCE = 2 * DAY;

type Totals = Record<string, number>;
type Finding = [event: string, details: Record<string, unknown>];

async function compareBalances(work: Work, totals: Totals) {
  const [areas, funds] = await Promise.all([
    work.list(recordsAfter(Areas)),
    familyFunds(work),
  ]);
  const balances: Totals = {
    family: funds.balanceCents,
    owed: 0 - funds.owedCents,
    ...Object.fromEntries(areas.map(area => [area.id, area.balanceCents])),
  };
  return union(Object.keys(balances), Object.keys(totals))
    .map(account => ({
      account,
      balanceCents: balances[account] ?? 0,
      legsCents: totals[account] ?? 0,
    }))
    .filter(({ balanceCents, legsCents }) => balanceCents !== legsCents)
    .map((details): Finding => ['auditMismatch', details]);
}

/** Adds a batch of new legs to the totals. With none left over, it holds them against the balances. */
async function auditBatch(work: Work) {
  const [audit, batch] = await Promise.all([
    work.get(Audits, AUDIT_ID),
    work.list(unauditedTransactions()),
    // Or a run that overlaps the family's deletion would leave a record behind.
    work.need(Families, work.familyId),
  ]);
  const totals = { ...audit?.totals };
  const findings: Finding[] = [];
  for (const { id, childId, legs } of batch) {
    if (sumBy(legs, leg => leg.cents) !== 0) {
      findings.push(['auditUnbalanced', { transactionId: id }]);
    }
    for (const { account, cents } of legs) {
      const area = AREA_KINDS.find(kind => kind === account);
      const key = area ? areaId(childId ?? '', area) : account;
      if (area || account === 'family' || account === 'owed') {
        totals[key] = (totals[key] ?? 0) + cents;
      }
    }
    work.merge(Transactions, { id, audited: true });
  }
  const finished = batch.length < BATCH;
  if (finished) {
    findings.push(...(await compareBalances(work, totals)));
  }
  const finishedAt = finished ? work.now : 0;
  work.put(Audits, { id: AUDIT_ID, totals, finishedAt });
  return { findings, finished };
}

async function overdueWork(reader: Reader) {
  const isPast = (since: number, patience: number) =>
    since + patience <= reader.now;
  const [transactions, tasks, paydays] = await Promise.all([
    reader.list(pendingSince(reader.now - PATIENCE)),
    reader.list(outboxOf(reader.familyId)),
    reader.list(runningPaydays()),
  ]);
  return [
    ...transactions
      .filter(
        ({ type, createdAt }) =>
          type !== 'card_spend' || isPast(createdAt, HOLD_PATIENCE),
      )
      .map(({ id, type }) => ({ transactionId: id, type })),
    ...tasks
      .filter(({ createdAt }) => isPast(createdAt, PATIENCE))
      .map(({ id, kind }) => ({ entryId: id, kind })),
    ...paydays
      .filter(({ weekEnding }) =>
        isPast(Date.parse(weekEnding), PAYDAY_PATIENCE),
      )
      .map(({ id, status }) => ({ paydayId: id, status })),
  ].map((details): Finding => ['auditOverdue', details]);
}

/** It only reports, and does so each day until the cause is gone. */
export const auditFamily: Step = async (world, familyId) => {
  const report = ([event, details]: Finding) =>
    world.report(event, { familyId, ...details });
  const reader = new Reader(world, familyId);
  const last = await reader.get(Audits, AUDIT_ID);
  if (reader.now >= (last?.finishedAt ?? 0) + AUDIT_GAP) {
    const { findings, finished } = await transact(world, familyId, auditBatch);
    findings.forEach(report);
    if (!finished) {
      return auditFamily(world, familyId);
    }
    (await overdueWork(reader)).forEach(report);
  }
  return reader.now + 2 * DAY;
};
