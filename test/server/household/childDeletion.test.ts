import { countBy, range } from 'es-toolkit';
import { Transaction } from 'firebase-admin/firestore';
import { activeCard, orderCard, swipe } from '../../../dev/driver/card';
import { approve, assignChore, tick } from '../../../dev/driver/chores';
import { addChild, pairDevice } from '../../../dev/driver/family';
import { everyDocument } from '../../../dev/driver/household';
import { fund, fundsOf, giveMoney, payBonus } from '../../../dev/driver/money';
import {
  buildPayday,
  replyByText,
  travelToMoment,
} from '../../../dev/driver/payday';
import {
  approveRequest,
  askForGiftCard,
  askForStock,
} from '../../../dev/driver/spend';
import { MAX_DECISIONS } from '../../../domain/chores/limits';
import { addDays, DAY, HOUR } from '../../../domain/days';
import { BATCH, childRecordsAfter } from '../../../domain/queries/household';
import { MAX_OPEN_PAYDAYS } from '../../../domain/queries/payday';
import { Charts, Instances } from '../../../domain/records/chores';
import { Paydays } from '../../../domain/records/payday';
import { transact } from '../../../functions/src/core/work';
import { expireRecords } from '../../../functions/src/household/expiry';
import { refusalOf } from '../../support/server';
import {
  cashOutAllAreas,
  createSettledHousehold,
  getBlockerKinds,
  PERSONAL_DATA_PATTERN,
} from './deletionSetUp';
import { household } from './setUp';

const deleteChild = ({ driver, family, child }) =>
  driver.call(family.owner, 'deleteChild', { childId: child.id });

describe('deleting a child', () => {
  it('waits for their earnings to be decided, paid and paid out', async () => {
    const scene = await household();
    const { driver, family, child } = scene;
    await fund(driver, family, 2000);
    await tick(driver, child, await assignChore(driver, family, [child.id]));
    expect(await getBlockerKinds(deleteChild(scene))).toBe('chores');

    await approve(driver, family);
    await payBonus(driver, family, child.id, 100, { mode: 'payday' });
    expect(await getBlockerKinds(deleteChild(scene))).toBe('chorePay,bonuses');

    const { weekEnding } = await buildPayday(driver, family);
    await replyByText(driver, family.phone, 'YES');
    expect(await getBlockerKinds(deleteChild(scene))).toBe('paydays');

    await travelToMoment(driver, family, 'postAt', weekEnding);
    expect(await getBlockerKinds(deleteChild(scene))).toBe('areas');
  });

  it("finds their earnings behind more of the family's than one list holds", async () => {
    const scene = await household();
    const { driver, family, child } = scene;
    const chore = await tick(
      driver,
      child,
      await assignChore(driver, family, [child.id]),
    );
    const payday = await buildPayday(driver, family);
    await transact(driver.world, family.familyId, async work => {
      for (const id of range(MAX_DECISIONS).map(String)) {
        work.add(Instances, {
          ...chore,
          id,
          childId: 'ben',
          dueDate: '2027-01-01',
        });
      }
      for (const week of range(1, MAX_OPEN_PAYDAYS + 1)) {
        const id = addDays(payday.id, 7 * week);
        work.add(Paydays, { ...payday, id, weekEnding: id, shares: [] });
      }
    });

    expect(await getBlockerKinds(deleteChild(scene))).toBe('chores,paydays');
  });

  it('waits for requests, orders, stock, gift codes, the card and its holds', async () => {
    const scene = await household();
    const { driver, family, child } = scene;
    const { owner } = family;
    const getChildBlockerKinds = () => getBlockerKinds(deleteChild(scene));
    const cardId = await orderCard(driver, family, child.id);
    expect(await getChildBlockerKinds()).toBe('card');

    await giveMoney(driver, family, child.id, { save: 500, spend: 500 });
    await driver.call(owner, 'activateCard', { cardId });
    await swipe(driver, cardId, 200);
    await driver.call(owner, 'freezeCard', { cardId, frozen: true });
    const stock = await askForStock(driver, child, 500);
    expect(await getChildBlockerKinds()).toBe('requests,card,holds,areas');

    await driver.call(owner, 'closeCard', { cardId });
    await driver.controls.broker.closeMarket();
    await approveRequest(driver, owner, stock);
    await approveRequest(
      driver,
      owner,
      await askForGiftCard(driver, child, 300),
    );
    expect(await getChildBlockerKinds()).toBe('orders,holds,giftCards');

    await driver.controls.broker.openMarket();
    await driver.settle();
    expect(await getChildBlockerKinds()).toBe('holdings,holds,giftCards');
  });

  it('erases them, keeps the books whole, and gives late credits to the family once', async () => {
    const scene = await createSettledHousehold();
    const { driver, family, child, cardId, sendLateCredits } = scene;
    const stored = await everyDocument(driver);
    const { birthDate } =
      stored[`families/${family.familyId}/children/${child.id}`];
    const before = await fundsOf(driver, family);
    await deleteChild(scene);
    await sendLateCredits();
    await driver.travelTo(driver.world.now() + 7 * DAY);
    await sendLateCredits();
    await expireRecords(driver.world);

    expect((await swipe(driver, cardId, 1)).approved).toBe(false);
    expect((await fundsOf(driver, family)).balanceCents).toBe(
      before.balanceCents + 300 + 25,
    );
    const left = Object.entries(await everyDocument(driver));
    const mentioning = pattern =>
      left
        .filter(entry => JSON.stringify(entry).match(pattern))
        .map(([path]) => path.split('/').at(-2));
    expect([
      ...mentioning(PERSONAL_DATA_PATTERN),
      ...mentioning(birthDate),
    ]).toEqual([]);
    expect(new Set(mentioning(child.id))).toEqual(
      new Set(['audits', 'children', 'operations', 'paydays', 'transactions']),
    );
    expect((await driver.world.auth.listUsers()).users).toEqual([]);
    expect(driver.reports).toEqual([]);
  });

  it("leaves a sibling's chores, earnings and shared tablet alone", async () => {
    const scene = await household();
    const { driver, family, child, list } = scene;
    const sibling = await addChild(driver, family, { displayName: 'Ben' });
    const tablet = await pairDevice(driver, family, [child.id, sibling.id]);
    await tick(
      driver,
      sibling,
      await assignChore(driver, family, [child.id, sibling.id]),
    );
    const theirs = await list(childRecordsAfter(Instances, sibling.id));
    await deleteChild(scene);
    await driver.settle();
    const signIn = ({ pin }) =>
      driver.call(null, 'signInChild', { ...tablet, pin });

    expect(await list(childRecordsAfter(Instances, sibling.id))).toEqual(
      theirs,
    );
    expect((await signIn(sibling)).session.childId).toBe(sibling.id);
    expect((await refusalOf(signIn(child))).code).toBe('wrongPin');
    expect(
      (await refusalOf(driver.call(child.signIn, 'listBrands', {}))).code,
    ).toBe('signedOut');
    expect((await buildPayday(driver, family)).shares).toMatchObject([
      { childId: sibling.id },
    ]);
  });

  it('erases the shop from what the family paid, and charts few at a time', async () => {
    const scene = await household();
    const { driver, family, child, list } = scene;
    const cardId = await activeCard(driver, family, child.id);
    const { purchase } = await swipe(driver, cardId, 300);
    await driver.controls.cards.tell(purchase, {
      kind: 'capture',
      id: 'forced',
    });
    await driver.call(family.owner, 'closeCard', { cardId });
    await transact(driver.world, family.familyId, async work => {
      for (const id of range(12).map(String)) {
        work.add(Charts, { id, childId: child.id, weekEnding: '2027-01-01' });
      }
    });
    await deleteChild(scene);

    // A chart may be 1 MiB, and a deployed transaction may delete 10 MiB.
    const deletes = jest.spyOn(Transaction.prototype, 'delete');
    await driver.settle();
    const { contexts } = deletes.mock;
    const sizes = countBy(contexts, one => contexts.indexOf(one));
    deletes.mockRestore();

    expect(Math.max(...Object.values(sizes))).toBe(9);
    expect(await list(childRecordsAfter(Charts, child.id))).toEqual([]);
    expect((await fundsOf(driver, family)).owedCents).toBe(300);
    expect(JSON.stringify(await everyDocument(driver))).not.toMatch(
      PERSONAL_DATA_PATTERN,
    );
  });

  it('finishes a long history after an interruption', async () => {
    const scene = await household();
    const { driver, postPennies, reported } = scene;
    const isErased = async () =>
      !JSON.stringify(await everyDocument(driver)).includes('Penny stock');
    await postPennies(BATCH + 1);
    await cashOutAllAreas(scene);
    await driver.settle();
    await deleteChild(scene);

    const { db } = driver.world;
    const collection = db.collection.bind(db);
    const outage = jest.spyOn(db, 'collection').mockImplementation(path => {
      if (path.endsWith('/transactions')) {
        throw new Error('Firestore is unavailable');
      }
      return collection(path);
    });
    await driver.settle();
    outage.mockRestore();
    expect(reported('taskFailed')).toMatchObject([{ kind: 'eraseChild' }]);
    expect(await isErased()).toBe(false);

    await driver.travelTo(driver.world.now() + HOUR);
    expect(await isErased()).toBe(true);
  });
});
