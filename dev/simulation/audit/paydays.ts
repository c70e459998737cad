import { countBy, isEqual, keyBy, sumBy } from 'es-toolkit';
import type { PaydayLine } from '../../../domain/records';
import { differ, gainOf, type Books } from './books';

function* auditSlip(line: PaydayLine, { transactions }: Books) {
  const { saveCents, basisPoints } = line.interestOn;
  const total =
    sumBy(line.chores, chore => chore.valueCents) +
    sumBy(line.bonuses, bonus => bonus.amountCents) +
    line.allowanceCents +
    Math.floor((saveCents * basisPoints) / 10_000);
  const save = Math.floor((total * line.split.save) / 100);
  const share = Math.floor((total * line.split.share) / 100);
  const posted = transactions.filter(
    ({ type, childId, externalRef }) =>
      type === 'payday' &&
      childId === line.childId &&
      externalRef === line.paydayId,
  );
  const owed = { save, share, spend: total - save - share };
  for (const [area, amount] of Object.entries(owed)) {
    yield* differ(`${area} of slip ${line.id}`, gainOf(posted, area), amount);
  }
}

/** After the wind-down, all that was earned before it has been paid, once. */
export function* auditPaydays(books: Books) {
  const { paydays, lines, instances, bonuses, transactions } = books;
  const paid = paydays.filter(({ status }) => status === 'paid');
  const slips = lines.filter(line =>
    paid.some(({ id }) => id === line.paydayId),
  );
  for (const slip of slips) {
    yield* auditSlip(slip, books);
  }
  const quoted = sumBy(paid, payday => payday.totalCents);
  const postings = transactions.filter(({ type }) => type === 'payday');
  yield* differ('All paydays paid', -gainOf(postings, 'family') || 0, quoted);
  yield* differ(
    'All slips',
    sumBy(slips, slip => slip.totalCents),
    quoted,
  );

  const paidChores = slips.flatMap(slip => slip.chores);
  const times = countBy(
    [...paidChores, ...slips.flatMap(slip => slip.bonuses)],
    ({ id }) => id,
  );
  for (const { id, status, valueCents } of instances) {
    // A chore worth nothing may wait for a payday that has something to pay.
    if (valueCents > 0 || times[id]) {
      yield* differ(
        `Times that chore ${id} was paid`,
        times[id] ?? 0,
        Number(status === 'approved'),
      );
    }
  }
  yield* differ(
    'All chores paid',
    sumBy(paidChores, chore => chore.valueCents),
    sumBy(instances, one => (one.status === 'approved' ? one.valueCents : 0)),
  );
  for (const { id, mode, status } of bonuses) {
    const count = times[id] ?? 0;
    if (status !== 'takenBack' || count > 1) {
      yield* differ(
        `Times that a payday paid bonus ${id}`,
        count,
        Number(mode === 'payday'),
      );
    }
  }
}

export function* auditCharts({ instances, charts }: Books) {
  const cells = charts
    .flatMap(chart => Object.values(chart.cells ?? {}))
    .filter(cell => cell !== null);
  const byId = keyBy(cells, ({ id }) => id);
  yield* differ('Cells in the charts', cells.length, instances.length);
  for (const instance of instances) {
    if (!isEqual(byId[instance.id], instance)) {
      yield `The chart's copy of ${instance.id} differs from it`;
    }
  }
}
