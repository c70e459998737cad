import { compositeIndex } from '../../dev/indexes/compositeIndex';
import { everyQuery, unqueriedFields } from '../../dev/indexes/everyQuery';
import { Instances } from '../../domain/records/chores';
import { Transactions } from '../../domain/records/ledger';
import deployed from '../../firestore.indexes.json';

// The emulator enforces no index. `npm run indexes` rewrites the file.
describe.each(everyQuery())('$name', ({ query }) => {
  it('has its index in firestore.indexes.json', () => {
    const composite = compositeIndex(query);
    const used = [...(query.where ?? []), ...(query.orderBy ?? [])].map(
      ([field]) => field,
    );
    const switchedOff = deployed.fieldOverrides.filter(
      ({ collectionGroup, fieldPath }) =>
        !composite &&
        collectionGroup === query.collection.name &&
        used.includes(fieldPath),
    );

    expect(query.collection.name).toEqual(expect.any(String));
    expect([null, ...deployed.indexes]).toContainEqual(composite);
    expect(switchedOff).toEqual([]);
  });
});

test('a chore instance has no single-field index that goes unused', () => {
  const switchedOff = deployed.fieldOverrides
    .filter(({ collectionGroup }) => collectionGroup === Instances.name)
    .map(({ fieldPath }) => fieldPath);
  expect(switchedOff).toEqual(unqueriedFields(Instances));
});

describe('which queries need a composite index', () => {
  const fieldsFor = selection =>
    compositeIndex({ collection: Transactions, limit: 1, ...selection })
      ?.fields;
  const child = ['childId', '==', 'a'];

  it('is none for equalities alone, or for one sorted field', () => {
    expect(
      fieldsFor({ where: [child, ['type', '==', 'bonus']] }),
    ).toBeUndefined();
    expect(
      fieldsFor({
        orderBy: [
          ['day', 'desc'],
          ['__name__', 'desc'],
        ],
      }),
    ).toBeUndefined();
  });

  it('is an equality beside a range or a sort', () => {
    expect(
      fieldsFor({
        where: [['day', '>', 'x'], child],
        orderBy: [['day', 'desc']],
      }),
    ).toEqual([
      { fieldPath: 'childId', order: 'ASCENDING' },
      { fieldPath: 'day', order: 'DESCENDING' },
    ]);
  });
});
