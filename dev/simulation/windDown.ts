import { DAY, HOUR } from '../../domain/days';
import { Paydays } from '../../domain/records/payday';
import { fund, fundsOf } from '../driver/money';
import { calmProviders } from './faults';
import type { Household } from './household';
import type { Mail } from './mail';
import { approvePayday } from './moves/payday';
import type { Run } from './run';

/** The outside world ends what it has open: the issuer its holds, and the bank its transfers. */
async function vendorsFinish({ run, family, purchases }: Household) {
  const { cards, payments } = run.driver.controls;
  for (const purchase of purchases) {
    await cards.tell(purchase, { kind: 'expiry' });
  }
  for (const { id, status } of await payments.transfers(family.familyId)) {
    if (status === 'pending') {
      await payments.finishTransfer(id, 'succeeded');
    }
  }
}

/** A parent funds every open payday, and approves those that nobody has. */
async function payUp(home: Household, mail: Mail) {
  const { driver } = home.run;
  const open = (await home.find(Paydays)).filter(
    ({ status }) => status !== 'paid' && status !== 'cancelled',
  );
  const { owedCents } = await fundsOf(driver, home.family);
  const due = open.reduce((sum, { totalCents }) => sum + totalCents, 1000);
  await fund(driver, home.family, owedCents + due);
  await mail.deliverWaiting();
  for (const payday of open) {
    if (payday.status !== 'approved' && payday.heldReason !== 'unfunded') {
      await approvePayday(home, payday);
    }
  }
}

/** The faults stop, and the system gets the time and the approvals that it needs to finish. */
export async function windDown(run: Run, homes: Household[], mail: Mail) {
  const { driver } = run;
  async function wait(span: number) {
    await mail.deliverWaiting();
    await driver.travelTo(driver.world.now() + span);
  }
  run.stormy = false;
  await calmProviders(run);
  await wait(2 * HOUR);
  await Promise.all(homes.map(vendorsFinish));
  await wait(2 * HOUR);
  await wait(8 * DAY);
  for (const home of homes) {
    await payUp(home, mail);
  }
  await wait(DAY);
}
