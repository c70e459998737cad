import { assignChore } from '../../dev/driver/chores';
import { addCoParent } from '../../dev/driver/family';
import { startTopUp } from '../../dev/driver/money';
import { approvePayday, buildPayday } from '../../dev/driver/payday';
import {
  MAX_TOP_UPS_A_DAY,
  MAX_WITHDRAWALS_A_DAY,
} from '../../domain/calls/funding';
import { MAX_ZONE_MOVES_DAILY } from '../../domain/calls/household';
import { MAX_RECOVERY_CODES_DAILY } from '../../domain/calls/signIn';
import { MAX_NEW_CHORES_DAILY } from '../../domain/chores/limits';
import { DAY } from '../../domain/days';
import { newId } from '../../domain/ids';
import { paydaySeen } from '../../domain/payday/state';
import { RateLimits } from '../../domain/records/system';
import { refusalOf } from '../support/server';
import { household } from './payday/household';

test('top-ups, withdrawals, new chores, recovery codes and moves between zones each stop at a daily limit', async () => {
  const { driver, family, maya } = await household();
  const { world } = driver;
  const call = (name, input) => driver.call(family.owner, name, input);
  const zones = Intl.supportedValuesOf('timeZone');

  for (const [code, max, act] of [
    [
      'tooManyTopUps',
      MAX_TOP_UPS_A_DAY,
      () => startTopUp(driver, family, 1000),
    ],
    [
      'tooManyWithdrawals',
      MAX_WITHDRAWALS_A_DAY,
      () => call('withdrawFunds', { operationId: newId(), amountCents: 1 }),
    ],
    [
      'tooOften',
      MAX_RECOVERY_CODES_DAILY,
      () => call('createRecoveryCode', {}),
    ],
    [
      'tooOften',
      MAX_ZONE_MOVES_DAILY,
      () => call('updateSettings', { timezone: zones.shift() }),
    ],
    [
      'tooOften',
      MAX_NEW_CHORES_DAILY,
      () => assignChore(driver, family, [maya.id]),
    ],
  ]) {
    await driver.setClock(world.now() + DAY);
    await act();
    // Skips to the last use, in the one count that began just now.
    const { docs } = await world.db
      .collection(RateLimits.name)
      .where('purgeAt', '==', world.now() + DAY)
      .get();
    await docs[0].ref.update({ count: max - 1 });
    await act();
    expect((await refusalOf(act())).code).toBe(code);

    await driver.setClock(world.now() + DAY);
    await act();
  }
});

test('a parent whose approval is overruled again and again is texted three times a day', async () => {
  const { driver, family, texts, payday } = await household();
  const sam = await addCoParent(driver, family);
  const built = await buildPayday(driver, family);
  for (let round = 0; round < 4; round++) {
    await approvePayday(driver, sam.signIn, built);
    await driver.call(family.owner, 'declinePayday', paydaySeen(built));
  }
  await driver.settle();

  expect(await texts(/Dana said no/, sam.phone)).toHaveLength(3);
  expect((await payday()).heldReason).toBe('declined');
});
