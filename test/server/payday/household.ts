import { approve, assignChore, tick } from '../../../dev/driver/chores';
import { addChild, startFamily } from '../../../dev/driver/family';
import { balancesOf, fund } from '../../../dev/driver/money';
import { paydayOn, replyByText, textsTo } from '../../../dev/driver/payday';
import { lineId, PaydayLines } from '../../../domain/records/payday';
import { newDriver } from '../../support/server';

export const FRIDAY = '2027-01-15';
export const NEXT_FRIDAY = '2027-01-22';

/** The first week's moments, in New York. */
export const WEDNESDAY_EVENING = '2027-01-13T23:00Z';
export const THURSDAY_TEXT = '2027-01-14T13:00Z';
export const FRIDAY_BEGINS = '2027-01-15T05:00Z';
export const FRIDAY_ENDS = '2027-01-16T05:00Z';

export const NOTHING = { save: 0, share: 0, spend: 0 };
export const ALLOWANCE = { save: 250, share: 100, spend: 150 };

/** Monday 11 January: Dana, and Maya on 5.00 a week split 50/20/30. */
export async function household({ funds = 100_00, ...details } = {}) {
  const driver = newDriver();
  const family = await startFamily(driver, details);
  const maya = await addChild(driver, family);
  await fund(driver, family, funds);

  const ticked = async (chore = {}, child = maya) =>
    tick(driver, child, await assignChore(driver, family, [child.id], chore));

  return {
    driver,
    family,
    maya,
    read: () => driver.read(family.familyId),
    text: body => replyByText(driver, family.phone, body),
    /** The texts to a parent that match. */
    texts: async (pattern, phone = family.phone) =>
      (await textsTo(driver, phone)).filter(body => pattern.test(body)),
    payday: (friday = FRIDAY) => paydayOn(driver, family, friday),
    slip: (friday = FRIDAY, child = maya) =>
      driver.read(family.familyId).get(PaydayLines, lineId(friday, child.id)),
    balances: (child = maya) => balancesOf(driver, family, child.id),
    ticked,
    async approved(chore = {}, child = maya) {
      const instance = await ticked(chore, child);
      await approve(driver, family, [instance]);
      return instance;
    },
  };
}
