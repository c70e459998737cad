import { activeCard, payByCard } from '../../../dev/driver/card';
import { assignChore, markAway, tick } from '../../../dev/driver/chores';
import { addChild, startFamily } from '../../../dev/driver/family';
import {
  cashOut,
  fund,
  giveMoney,
  moveMoney,
  payBonus,
} from '../../../dev/driver/money';
import {
  approveRequest,
  askForGiftCard,
  askForStock,
  askToDonate,
} from '../../../dev/driver/spend';
import { latestCharts } from '../../../domain/queries/chores';
import { reportTransactions } from '../../../domain/queries/report';
import {
  REPORT_WEEKS,
  reportStart,
  reportStreaks,
  reportWeeks,
} from '../../../domain/report';
import { newDriver } from '../../support/server';

async function household() {
  const driver = newDriver();
  const family = await startFamily(driver);
  const maya = await addChild(driver, family, { allowanceCents: 0 });
  async function reportOn(today) {
    const reader = driver.read(family.familyId);
    const charts = await reader.list(latestCharts(maya.id, REPORT_WEEKS + 1));
    const transactions = await reader.list(
      reportTransactions(maya.id, reportStart(today)),
    );
    const weeks = reportWeeks(today, charts, transactions);
    return { weeks, transactions, streaks: reportStreaks(today, charts) };
  }
  return { driver, family, maya, reportOn };
}

test("a week's figures follow the ledger, less refunds, and without stock, declines or a sibling", async () => {
  const { driver, family, maya, reportOn } = await household();
  const approve = async asked =>
    approveRequest(driver, family.owner, await asked);
  const ben = await addChild(driver, family, { displayName: 'Ben' });
  await giveMoney(driver, family, ben.id, { spend: 900 });
  await giveMoney(driver, family, maya.id, {
    save: 2000,
    share: 500,
    spend: 2500,
  });
  await moveMoney(driver, family.owner, maya.id, 'save', 'spend', 300);
  await approve(askForStock(driver, maya, 1000));
  await approve(askToDonate(driver, maya, 200));
  await approve(askForGiftCard(driver, maya, 1000));
  await driver.controls.giftCards.setBehaviour('reject');
  await approve(askForGiftCard(driver, maya, 500));
  await cashOut(driver, family, maya.id, { spend: 150 });
  const cardId = await activeCard(driver, family, maya.id);
  await payByCard(driver, cardId, 425);
  await payByCard(driver, cardId, 9000);

  expect((await reportOn('2027-01-11')).weeks.at(-1)).toMatchObject({
    weekEnding: '2027-01-15',
    earned: 5000,
    saved: 1700,
    given: 200,
    spent: 1575,
  });
});

test("weeks end at the family's Friday midnight, and older money is not even read", async () => {
  const { driver, family, maya, reportOn } = await household();
  await fund(driver, family, 1000);
  await driver.setClock('2027-01-15T23:30:00-05:00');
  await payBonus(driver, family, maya.id, 100);
  await driver.setClock('2027-01-16T00:00:00-05:00');
  await payBonus(driver, family, maya.id, 200);

  const eighthWeek = await reportOn('2027-03-05');
  const ninthWeek = await reportOn('2027-03-06');

  expect(eighthWeek.weeks.map(week => week.earned)).toEqual([
    100, 200, 0, 0, 0, 0, 0, 0,
  ]);
  expect(ninthWeek.weeks[0]).toMatchObject({
    weekEnding: '2027-01-22',
    earned: 200,
  });
  expect(ninthWeek.transactions).toHaveLength(1);
});

test('chores count up to today, and a day away neither counts nor breaks the streak', async () => {
  const { driver, family, maya, reportOn } = await household();
  const choreId = await assignChore(driver, family, [maya.id]);
  await markAway(driver, family, '2027-01-12');
  for (const day of [11, 13, 14, 16]) {
    await driver.travelTo(`2027-01-${day}T17:00:00Z`);
    await tick(driver, maya, choreId);
  }

  const { weeks, streaks } = await reportOn('2027-01-16');

  expect(weeks.slice(-2)).toMatchObject([
    { done: 3, due: 4 },
    { done: 1, due: 1 },
  ]);
  expect(streaks).toEqual({ current: 1, best: 3 });
});
