import { approve, decide, editChore, tick } from '../../../dev/driver/chores';
import { addCoParent } from '../../../dev/driver/family';
import { balancesOf, fund } from '../../../dev/driver/money';
import { buildPayday, runPayday } from '../../../dev/driver/payday';
import { refusalOf } from '../../support/server';
import { at, household, jan } from './household';

test('a parent ticks for a child and credits a missed chore, but not a future one', async () => {
  const { driver, family, assign, on } = await household();
  const chore = await assign();
  await driver.travelTo(at(12, '00:00'));
  await driver.setClock(at(12));
  await approve(driver, family, [
    await on(chore, jan(11)),
    await on(chore, jan(12)),
  ]);
  const byDana = {
    status: 'approved',
    submittedBy: { name: 'Dana' },
    decidedAt: at(12),
  };
  expect(await on(chore, jan(11))).toMatchObject({
    ...byDana,
    createdAt: at(12, '00:00'),
  });
  expect(await on(chore, jan(12))).toMatchObject({
    ...byDana,
    createdAt: at(12),
  });
  const early = approve(driver, family, [await on(chore, jan(13))]);
  expect((await refusalOf(early)).code).toBe('choreNotDue');
});

test('a decision can be changed until the chore joins a payday', async () => {
  const { driver, family, child, assign, on } = await household();
  const chore = await assign();
  await tick(driver, child, chore);
  const change = async verdict =>
    decide(driver, family, [await on(chore, jan(11))], verdict);
  for (const verdict of ['approved', 'rejected', 'approved']) {
    await change(verdict);
    expect((await on(chore, jan(11))).status).toBe(verdict);
  }
  expect((await buildPayday(driver, family)).totalCents).toBe(600);
  expect((await refusalOf(change('rejected'))).code).toBe('choreInPayday');
});

test('a stale decision says who decided first, and "approve all" still does the rest', async () => {
  const { driver, family, child, assign, on, undo } = await household();
  const sam = await addCoParent(driver, family);
  const seen = [];
  for (const title of ['Bed', 'Cat', 'Dishes']) {
    seen.push(await tick(driver, child, await assign({ title })));
  }
  const [bed, cat, dishes] = seen;
  await decide(driver, { owner: sam.signIn }, [bed], 'rejected');
  await undo(cat);
  const bySam = { code: 'choreRejected', params: { name: 'Sam' } };
  expect(await refusalOf(approve(driver, family, [bed]))).toEqual(bySam);
  expect(await decide(driver, family, seen, 'approved')).toEqual({
    skipped: [
      { instanceId: bed.id, cause: bySam },
      { instanceId: cat.id, cause: { code: 'choreChanged' } },
    ],
  });
  expect((await on(bed.choreId, jan(11))).status).toBe('rejected');
  expect((await on(dishes.choreId, jan(11))).status).toBe('approved');
});

test('submitted at 2.00, then renamed and cut to 0.50, it pays 2.00', async () => {
  const { driver, family, child, assign, on } = await household();
  await fund(driver, family, 5000);
  const chore = await assign({ valueCents: 200 });
  await tick(driver, child, chore);
  const cut = { title: 'Cat', valueCents: 50 };
  await editChore(driver, family, chore, cut);
  await approve(driver, family);
  expect((await on(chore, jan(11))).title).toBe('Feed the cat');
  expect(await on(chore, jan(12))).toMatchObject(cut);
  await runPayday(driver, family);
  expect(await balancesOf(driver, family, child.id)).toEqual({
    save: 350,
    share: 140,
    spend: 210,
  });
});

test('submitted on the 13th and approved on the 16th, it is paid once, on the 22nd', async () => {
  const { driver, family, child, assign, on } = await household();
  await fund(driver, family, 5000);
  const chore = await assign();
  await driver.travelTo(at(13));
  await tick(driver, child, chore);
  expect((await runPayday(driver, family)).totalCents).toBe(500);
  await driver.travelTo(at(16));
  const saturdays = await on(chore, jan(16));
  await approve(driver, family);
  expect(await on(chore, jan(16))).toEqual(saturdays);
  expect(await runPayday(driver, family)).toMatchObject({
    id: jan(22),
    status: 'paid',
    totalCents: 600,
  });
  expect((await runPayday(driver, family)).totalCents).toBe(500);
});
