import { select } from '../query';
import { InvitedPhones } from '../records/family';
import { Pins, RecoveryCodes } from '../records/signIn';

const MAX_INVITES_SHOWN = 5;

export const pinWithHash = (pinHash: string) =>
  select(Pins, { where: [['pinHash', '==', pinHash]], limit: 1 });

export const recoveryCodeWithHash = (codeHash: string) =>
  select(RecoveryCodes, { where: [['codeHash', '==', codeHash]], limit: 1 });

export const invitesTo = (phoneKey: string, now: number) =>
  select(InvitedPhones, {
    where: [
      ['phoneKey', '==', phoneKey],
      ['purgeAt', '>', now],
    ],
    orderBy: [['purgeAt', 'desc']],
    limit: MAX_INVITES_SHOWN,
  });
