import type { LocalDriver } from '../../driver/local';
import type { Household } from '../household';
import type { Mail } from '../mail';
import { openBooks } from './books';
import { auditConfirmations, auditLedger } from './ledger';
import { auditCharts, auditPaydays } from './paydays';
import { askVendors, auditProviders } from './providers';
import { auditUnfinished } from './unfinished';

interface Evidence {
  driver: LocalDriver;
  homes: Household[];
  mail: Mail;
  calmSince: number;
}

/** What the backend rightly reports while a vendor is failing. */
const OF_VENDORS = [
  'taskFailed',
  'checkoutFailed',
  'cancelFailed',
  'textUndeliverable',
  'auditOverdue',
];

async function auditFamily({ driver, mail }: Evidence, home: Household) {
  const { familyId } = home.family;
  const books = await openBooks(driver.world.db, familyId);
  return [
    ...auditLedger(books),
    ...auditConfirmations(books, home.confirmed),
    ...auditPaydays(books),
    ...auditCharts(books),
    ...auditProviders(books, await askVendors(driver.controls, mail, familyId)),
    ...auditUnfinished(books),
  ].map(finding => `${home.name}: ${finding}`);
}

/** Everything that is wrong. The auditor takes only types from the product, and ESLint holds it to that. */
export async function audit(evidence: Evidence) {
  const { driver, homes, mail, calmSince } = evidence;
  const stuck = await driver.world.db
    .collection('outbox')
    .where('createdAt', '<=', calmSince)
    .get();
  return [
    ...(
      await Promise.all(homes.map(home => auditFamily(evidence, home)))
    ).flat(),
    ...stuck.docs.map(
      doc => `Stuck in the outbox: ${JSON.stringify(doc.data())}`,
    ),
    ...mail.waiting.map(letter => `Never accepted: ${JSON.stringify(letter)}`),
    ...driver.reports
      .filter(({ event }) => !OF_VENDORS.includes(event))
      .map(report => `The backend reported: ${JSON.stringify(report)}`),
  ];
}
