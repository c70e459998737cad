import { range } from 'es-toolkit';
import { addChild, startFamily } from '../../../dev/driver/family';
import { transact } from '../../../functions/src/core/work';
import { post } from '../../../functions/src/ledger/post';
import { newDriver } from '../../support/server';

export async function household() {
  const driver = newDriver();
  const family = await startFamily(driver);
  const child = await addChild(driver, family);
  const list = query => driver.read(family.familyId).list(query);
  const reported = event =>
    driver.reports
      .filter(report => report.event === event)
      .map(({ details }) => details);

  /** A long history, quickly: `count` dividends of one cent, all at the same instant. */
  async function postPennies(count) {
    await transact(driver.world, family.familyId, async work => {
      for (const number of range(count)) {
        await post(work, {
          id: `penny_${number}`,
          type: 'dividend',
          childId: child.id,
          amountCents: 1,
          actor: null,
          memo: 'Penny stock',
          legs: { broker: -1, spend: 1 },
        });
      }
    });
  }

  return { driver, family, child, list, reported, postPennies };
}
