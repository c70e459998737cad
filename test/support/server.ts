import { createLocalDriver } from '../../dev/driver/local';
import { Refusal } from '../../domain/refusal';

const open = [];

afterEach(() => Promise.all(open.splice(0).map(driver => driver.close())));

/** The real backend on an empty database, for the length of one test. */
export function newDriver() {
  const driver = createLocalDriver();
  open.push(driver);
  return driver;
}

/** The cause for which a call is refused. It fails if the call goes through. */
export async function refusalOf(call) {
  const outcome = await call.then(
    () => new Error('The call was not refused'),
    error => error,
  );
  if (!(outcome instanceof Refusal)) {
    throw outcome;
  }
  return outcome.reason;
}
