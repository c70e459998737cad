import type { Books } from './books';

/** Once the faults have stopped, nothing stays pending that only the system or a vendor could end. */
export function* auditUnfinished(books: Books) {
  const unfinished = [
    ...books.transactions.filter(({ status }) => status === 'pending'),
    ...books.topUps.filter(({ status }) => status === 'pending'),
    ...books.requests.filter(({ status }) => status === 'approved'),
    ...books.cards.filter(card => card.status !== 'closed' && !card.last4),
    ...books.paydays.filter(
      ({ status, heldReason }) =>
        status === 'approved' ||
        status === 'failed' ||
        heldReason === 'unfunded',
    ),
  ];
  for (const record of unfinished) {
    yield `Still unfinished: ${JSON.stringify(record)}`;
  }
}
