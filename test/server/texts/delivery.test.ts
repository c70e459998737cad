import { buildPayday } from '../../../dev/driver/payday';
import { household } from '../payday/household';

test('an undeliverable SMS is reported with familyId and parentId only', async () => {
  const { driver, family } = await household();
  await driver.controls.sms.setBehaviour('reject');

  await buildPayday(driver, family);

  expect(driver.reports).toEqual([
    {
      event: 'textUndeliverable',
      details: {
        familyId: family.familyId,
        parentId: family.owner.session.userId,
      },
    },
  ]);
});
