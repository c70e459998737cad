import { familyParents } from '../../../domain/queries/family';
import type { Parent } from '../../../domain/records/family';
import type { Work } from '../core/work';
import { notifyParents } from '../notices/notify';
import { textNumber } from '../texts/send';

/** It ignores `smsOptIn`, which an intruder could turn off, and uses the numbers as they are now. */
export async function alertParents(work: Work, news: string) {
  for (const { phone, phoneLostAt } of await work.list(familyParents())) {
    if (phoneLostAt === null) {
      textNumber(work, phone, `TidyPenny: ${news}`);
    }
  }
}

export async function announceSignIn(
  work: Work,
  { displayName: name }: Parent,
  deviceName: string,
) {
  notifyParents(work, { kind: 'parentSignedIn', name, title: deviceName });
  await alertParents(
    work,
    `${name} signed in on a new device (${deviceName}). Not expected? Remove it in Settings > Devices.`,
  );
}
