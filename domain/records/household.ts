import * as z from 'zod';
import { familyCollection } from '../collections';
import { instantField } from '../fields';

export const AUDIT_ID = 'ledger';

/** Where the daily audit has got to, so that it reads each transaction only once. */
export const Audits = familyCollection('audits', 'server', {
  /** What all audited legs add up to, by area id or account. */
  totals: z.record(z.string(), z.int()),
  finishedAt: instantField,
});
