import { transact } from '../../functions/src/core/work';
import { post } from '../../functions/src/ledger/post';

/** Posts dividends named "No. 1" to "No. `count`", which all share one timestamp. */
export const postDividends = (driver, { familyId }, childId, count) =>
  transact(driver.world, familyId, async work => {
    for (let number = 1; number <= count; number++) {
      await post(work, {
        id: `dividend_${childId}_${String(number).padStart(5, '0')}`,
        type: 'dividend',
        childId,
        amountCents: 1,
        actor: null,
        memo: `No. ${number}`,
        legs: { broker: -1, save: 1 },
      });
    }
  });
