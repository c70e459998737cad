import { sumBy } from 'es-toolkit';
import { differ, gainOf, type Books } from './books';

export function* auditLedger({ transactions, areas, funds }: Books) {
  for (const { id, legs } of transactions) {
    yield* differ(
      `The sum of the legs of ${id}`,
      sumBy(legs, leg => leg.cents),
      0,
    );
    if (!legs.every(leg => Number.isInteger(leg.cents))) {
      yield `${id} has a fraction of a cent`;
    }
  }

  const { balanceCents = 0, owedCents = 0 } = funds[0] ?? {};
  const balances: [string, number, number][] = [
    ['The family balance', balanceCents, gainOf(transactions, 'family')],
    ['What the family owes', owedCents, -gainOf(transactions, 'owed')],
  ];
  for (const childId of new Set(
    [...transactions, ...areas].map(one => one.childId),
  )) {
    const theirs = transactions.filter(one => one.childId === childId);
    for (const kind of ['save', 'share', 'spend']) {
      const area = areas.find(
        one => one.childId === childId && one.kind === kind,
      );
      balances.push([
        `${kind} of ${childId}`,
        area?.balanceCents ?? 0,
        gainOf(theirs, kind),
      ]);
    }
  }
  for (const [name, stored, ofLegs] of balances) {
    yield* differ(name, stored, ofLegs);
    if (stored < 0) {
      yield `${name} is negative`;
    }
  }
  if (balanceCents > 0 && owedCents > 0) {
    yield 'The family has a balance while it owes';
  }
}

/** Each thing that a person was told had happened is in the ledger once, and nothing else is. */
export function* auditConfirmations(
  { transactions, requests }: Books,
  confirmed: Record<string, number>,
) {
  const requested = new Set(requests.map(({ id }) => id));
  const direct = transactions.filter(
    // A transfer of no child's is the family repaying what it owes.
    one => !requested.has(one.id) && (one.childId || one.type !== 'transfer'),
  );
  for (const [type, expected] of Object.entries(confirmed)) {
    const posted = direct.filter(one => one.type === type);
    yield* differ(
      `The total of each ${type}`,
      sumBy(posted, one => one.amountCents),
      expected,
    );
  }
}
