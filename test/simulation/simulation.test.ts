import { pick } from 'es-toolkit';
import { MOVES } from '../../dev/simulation/moves';
import { simulate } from '../../dev/simulation/simulate';
import { CardPurchases, Instances } from '../../domain/records';
import { Work } from '../../functions/src/core/work';
import { post } from '../../functions/src/ledger/post';

jest.setTimeout(240_000);
jest.mock('../../functions/src/ledger/post', () => {
  const ledger = jest.requireActual('../../functions/src/ledger/post');
  return { ...ledger, post: jest.fn(ledger.post) };
});
const ledger = jest.requireActual('../../functions/src/ledger/post');

afterEach(() => {
  jest.restoreAllMocks();
  post.mockImplementation(ledger.post);
});

test('two families live through weeks of faults, and every cent adds up', async () => {
  const { run, findings } = await simulate({
    seed: 7,
    ops: 199,
    families: 2,
    pace: 4,
  });
  expect(findings).toEqual([]);
  expect([...run.exercised.keys()]).toEqual(
    expect.arrayContaining([
      'fault: lost answer',
      'fault: repeated webhook',
      'fault: late webhook',
      'fault: crash between commit and provider call',
      'fault: late scheduler',
      'fault: doubled scheduler',
    ]),
  );
});

describe('the auditor catches a planted bug', () => {
  const findingsOf = async (...names) =>
    (
      await simulate({
        seed: 3,
        ops: 25,
        families: 1,
        pace: 10,
        moves: pick(MOVES, names),
      })
    ).findings.join('\n');

  test('a double refund', async () => {
    post.mockImplementation(async (work, entry) => {
      if (entry.type === 'refund') {
        await ledger.post(work, { ...entry, id: `${entry.id}_again` });
      }
      return ledger.post(work, entry);
    });
    expect(await findingsOf('shop', 'followPurchase')).toMatch(
      'Our account with cards',
    );
  });

  test('a lost chore', async () => {
    const { list } = Work.prototype;
    jest
      .spyOn(Work.prototype, 'list')
      .mockImplementation(async function (query) {
        const rows = await list.call(this, query);
        const forPayday =
          query.collection === Instances && rows[0]?.status === 'approved';
        return forPayday ? rows.slice(1) : rows;
      });
    expect(await findingsOf('tick', 'decideChores')).toMatch(
      /Times that chore \S+ was paid: 0, but should be 1/,
    );
  });

  test('a missing repeat check', async () => {
    const { put } = Work.prototype;
    jest
      .spyOn(Work.prototype, 'put')
      .mockImplementation(function (collection, record) {
        const forgetful = collection === CardPurchases && {
          events: record.events.map(event => ({ ...event, id: '' })),
        };
        return put.call(this, collection, { ...record, ...forgetful });
      });
    expect(await findingsOf('shop', 'followPurchase')).toMatch(
      'Our account with cards',
    );
  });
});
