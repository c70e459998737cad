import { stringify } from 'csv-stringify/sync';
import { sortBy } from 'es-toolkit';
import { localDay, localTime } from '../../../domain/days';
import { plainAmount } from '../../../domain/money';
import { familyChildren } from '../../../domain/queries/family';
import { BATCH, historyAfter } from '../../../domain/queries/household';
import { Instances, type ChoreInstance } from '../../../domain/records/chores';
import { Transactions, type Transaction } from '../../../domain/records/ledger';
import type { Handler } from '../core/feature';

/** The five accounts' columns hold legs, so each adds up to its balance. */
const COLUMNS = {
  day: 'Date',
  time: 'Time',
  child: 'Child',
  type: 'Type',
  status: 'Status',
  title: 'Description',
  amountCents: 'Amount',
  save: 'Save',
  share: 'Share',
  spend: 'Spend',
  family: 'Family balance',
  owed: 'Owed',
  by: 'By',
  dueDate: 'Due',
  note: 'Note',
  reason: 'Reason',
  id: 'ID',
};

const moneyCells = (transaction: Transaction) => ({
  ...Object.fromEntries(transaction.legs.map(leg => [leg.account, leg.cents])),
  type: transaction.type,
  title: transaction.memo,
  amountCents: transaction.amountCents,
  by: transaction.actor?.name,
});

const choreCells = (chore: ChoreInstance) => ({
  type: 'chore',
  amountCents: chore.valueCents,
  by: (chore.decidedBy ?? chore.submittedBy)?.name,
});

export const exportActivity: Handler<'exportActivity'> = {
  async run({ reader, family: { utcOffsets } }, { after }) {
    const [children, money, chores] = await Promise.all([
      reader.list(familyChildren()),
      reader.list(historyAfter(Transactions, after ?? undefined)),
      reader.list(historyAfter(Instances, after ?? undefined)),
    ]);
    const nameOf = (childId: string) =>
      children.find(({ id }) => id === childId)?.displayName ??
      'A removed child';
    const events = sortBy([...money, ...chores], ['createdAt', 'id']);
    const rows = events.slice(0, BATCH).map(event => {
      const createdAt = event.createdAt ?? 0;
      return {
        ...event,
        ...('legs' in event ? moneyCells(event) : choreCells(event)),
        createdAt,
        day: localDay(utcOffsets, createdAt),
        time: localTime(utcOffsets, createdAt),
        child: event.childId && nameOf(event.childId),
      };
    });
    const page = stringify(rows, {
      columns: COLUMNS,
      header: !after,
      // Without the mark, Excel misreads accented names.
      bom: !after,
      record_delimiter: 'windows',
      // Some spreadsheets also split at a semicolon, unless the text is quoted.
      quoted_string: true,
      escape_formulas: true,
      cast: { number: plainAmount },
    });
    const last = rows[BATCH - 1];
    return { page, next: last ? [last.createdAt, last.id] : null };
  },
};
