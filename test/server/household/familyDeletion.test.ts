import {
  addCoParent,
  startFamily,
  verifyPhone,
} from '../../../dev/driver/family';
import { everyDocument } from '../../../dev/driver/household';
import {
  fundsOf,
  payBonus,
  startTopUp,
  withdraw,
} from '../../../dev/driver/money';
import { DAY } from '../../../domain/days';
import { expireRecords } from '../../../functions/src/household/expiry';
import { refusalOf } from '../../support/server';
import {
  cashOutAllAreas,
  createSettledHousehold,
  getBlockerKinds,
  PERSONAL_DATA_PATTERN,
} from './deletionSetUp';
import { household } from './setUp';

const deleteFamily = ({ driver, family }) =>
  driver.call(family.owner, 'deleteFamily', {});

describe('deleting a family', () => {
  it("waits for its children's money and its own, and is the owner's alone", async () => {
    const scene = await household();
    const { driver, family, child } = scene;
    const { payments } = driver.controls;
    const coParent = await addCoParent(driver, family);
    expect(
      (await refusalOf(driver.call(coParent.signIn, 'deleteFamily', {}))).code,
    ).toBe('notAllowed');

    const { checkoutId } = await startTopUp(driver, family, 1000);
    expect(await getBlockerKinds(deleteFamily(scene))).toBe('topUps');

    await payments.finishCheckout(checkoutId, 'paid');
    await payBonus(driver, family, child.id, 999);
    expect(await getBlockerKinds(deleteFamily(scene))).toBe('areas,balance');

    await cashOutAllAreas(scene);
    await payments.setBankSlow(true);
    await withdraw(driver, family, 1000);
    expect(await getBlockerKinds(deleteFamily(scene))).toBe('refunds');

    await payments.dispute(checkoutId, 'lost');
    expect(await getBlockerKinds(deleteFamily(scene))).toBe('owed,refunds');
  });

  it('leaves nothing behind even after a crash, and reports late credits', async () => {
    const scene = await createSettledHousehold();
    const { driver, family, cardId, sendLateCredits } = scene;
    const { world, controls } = driver;
    const coParent = await addCoParent(driver, family);
    for (const uid of [coParent.id, family.owner.session.userId]) {
      await world.auth.createUser({ uid });
    }
    await withdraw(
      driver,
      family,
      (
        await fundsOf(driver, family)
      ).balanceCents,
    );
    await deleteFamily(scene);

    // No trigger runs: only the sweep, a month later, finds the work.
    await driver.setClock(world.now() + 31 * DAY);
    await driver.sweep();
    await sendLateCredits();
    const [refund] = await controls.payments.transfers(family.familyId);
    await controls.payments.finishTransfer(refund.id, 'rejected');
    await expireRecords(world);

    expect(await everyDocument(driver)).toEqual({});
    expect((await world.auth.listUsers()).users).toEqual([]);
    expect((await controls.cards.issued(cardId)).status).toBe('closed');
    expect(driver.reports.map(({ event }) => event)).toEqual([
      'cardMoneyForDeletedFamily',
      'unclaimedBrokerCredit',
      'paymentEventUnmatched',
    ]);
    expect(JSON.stringify(driver.reports)).not.toMatch(PERSONAL_DATA_PATTERN);
  });

  it('frees its number at once, and touches no other family', async () => {
    const scene = await household();
    const { driver, family } = scene;
    const other = await startFamily(driver);
    const theirs = async () =>
      Object.entries(await everyDocument(driver)).filter(entry =>
        JSON.stringify(entry).includes(other.familyId),
      );
    const before = await theirs();
    await deleteFamily(scene);

    expect((await refusalOf(deleteFamily(scene))).code).toBe('signedOut');
    expect((await verifyPhone(driver, family.phone)).proof.phone).toBe(
      family.phone,
    );
    await driver.settle();
    expect(await theirs()).toEqual(before);
  });
});
