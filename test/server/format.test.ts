import { replyByText } from '../../dev/driver/payday';
import { offlineStore } from '../../dev/fixture/device';
import { openBooks } from '../../dev/simulation/audit/books';
import { auditLedger } from '../../dev/simulation/audit/ledger';
import { ALL_COLLECTIONS } from '../../domain/allCollections';
import { DAY } from '../../domain/days';
import { Families, GiftCards, Instances, Paydays } from '../../domain/records';
import { restore } from '../../src/store/signIn';
import { fixture, loadFixture, people, storedIn } from '../support/fixture';
import { newDriver } from '../support/server';

const saved = key => JSON.parse(fixture.device[key]).data;
const { familyId, userId: childId } = fixture.sessions.middle;

describe('what format 1 stored', () => {
  test.each(ALL_COLLECTIONS)('in $name is read whole', ({ name, schema }) => {
    const records = Object.entries(fixture.firestore)
      .filter(
        ([path]) =>
          !path.startsWith('standIns') && path.split('/').at(-2) === name,
      )
      .map(([, record]) => record);
    expect(records).not.toEqual([]);
    expect(records.map(record => schema.parse(record))).toEqual(records);
  });

  test('on a device opens whole, with no backend', async () => {
    const store = offlineStore({ ...fixture.device }, fixture.clock.now);
    store.dispatch(restore());
    await new Promise(resolve =>
      store.subscribe(() => store.getState().session.current && resolve()),
    );
    expect(store.getState()).toMatchObject({
      session: { current: saved('session') },
      device: saved('device'),
      live: saved(`people/${childId}/live`),
      ticks: saved(`people/${childId}/ticks`),
      operations: saved(`people/${childId}/operations`),
    });
  });

  test('carries on: its PIN, gift code, queued tick and open payday all work', async () => {
    const driver = await loadFixture(newDriver());
    expect(storedIn(Families)[0].formatVersion).toBe(1);

    const child = await driver.call(null, 'signInChild', {
      ...saved('device').pairing,
      pin: '2222',
    });
    const [order] = await driver.controls.giftCards.orders();
    expect(
      await driver.call(child, 'revealGiftCode', {
        childId,
        giftCardId: storedIn(GiftCards)[0].id,
      }),
    ).toEqual(order.answer.receipt);

    const [{ instance, note, madeAt: tickedAt }] = saved(
      `people/${childId}/ticks`,
    );
    await driver.call(people.middle, 'tickChore', {
      childId,
      instanceId: instance.id,
      revision: instance.revision,
      note,
      tickedAt,
    });
    await replyByText(driver, '+12025550110', 'YES');
    await driver.travelTo(fixture.clock.now + DAY);

    const reader = driver.read(familyId);
    expect(await reader.need(Instances, instance.id)).toMatchObject({
      status: 'submitted',
      note,
    });
    expect(await reader.need(Paydays, '2027-01-15')).toMatchObject({
      status: 'paid',
    });
    expect([
      ...auditLedger(await openBooks(driver.world.db, familyId)),
    ]).toEqual([]);
    expect(driver.reports).toEqual([]);
  });
});
