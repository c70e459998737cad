import { createLocalDriver } from '../../../dev/driver/local';
import { Refusal } from '../../../domain/refusal';
import { Work } from '../../../functions/src/core/work';
import { loadFixture } from '../../support/fixture';

const ABOUT_TO_WRITE = new Error('about to write');

/**
 * The real backend on the fixture, except that a transaction is rolled back just before it would
 * write. So every attempt meets the same records, and says whether it would have changed them.
 */
export function dryRun() {
  const driver = createLocalDriver();
  beforeAll(async () => {
    await loadFixture(driver);
    jest.spyOn(Work.prototype, 'flushTo').mockImplementation(function () {
      if (this.writes.size > 0) {
        throw ABOUT_TO_WRITE;
      }
    });
  });
  afterAll(driver.close);

  const outcomeOf = attempt =>
    attempt.then(
      answer => ({ answer }),
      error => {
        if (error instanceof Refusal) {
          return { refused: error.reason.code, field: error.reason.field };
        }
        return error === ABOUT_TO_WRITE
          ? { wrote: true }
          : Promise.reject(error);
      },
    );
  return { driver, outcomeOf };
}
