import { INVITE_DAYS, MAX_INVITES_DAILY } from '../../../domain/calls/family';
import { DAY } from '../../../domain/days';
import { familyParents, MAX_PARENTS } from '../../../domain/queries/family';
import {
  INVITE_ID,
  InvitedPhones,
  Invites,
} from '../../../domain/records/family';
import type { Handler } from '../core/feature';
import { holdToRate } from '../core/rateLimit';
import { needGateway, refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { announceSignIn } from '../signIn/alerts';
import { needServedCountry, phoneKey } from '../signIn/phones';
import { spendProof } from '../signIn/proofs';
import { openParentSession } from '../signIn/sessions';
import { textNumber } from '../texts/send';
import { addParent } from './addParent';

const INVITE_RATE = { name: 'invites', max: MAX_INVITES_DAILY, windowMs: DAY };

/** A number that is in another family is invited like any other, so that nothing is revealed. */
export const inviteCoParent: Handler<'inviteCoParent'> = {
  async transact({ work, actor, family }, { phone }) {
    needGateway(work.world, 'sms');
    needServedCountry(work.world, phone);
    const parents = await work.list(familyParents());
    if (parents.length >= MAX_PARENTS) {
      refuse('hasCoParent');
    }
    if (parents.some(parent => parent.phone === phone)) {
      refuse('ownNumber', undefined, 'phone');
    }
    await holdToRate(work, INVITE_RATE, family.id);
    const purgeAt = work.now + INVITE_DAYS * DAY;
    work.put(Invites, { id: INVITE_ID, phone, purgeAt });
    work.put(InvitedPhones, {
      id: family.id,
      phoneKey: phoneKey(work.world, phone),
      familyName: family.name,
      invitedBy: actor.name,
      purgeAt,
    });
    textNumber(
      work,
      phone,
      `TidyPenny: ${actor.name} invited you to be a co-parent. To join, sign in to the app with this number within ${INVITE_DAYS} days. Reply STOP to opt out.`,
    );
  },
};

export function removeInvite(work: Work) {
  work.remove(Invites, INVITE_ID);
  work.remove(InvitedPhones, work.familyId);
}

export const joinFamily: Handler<'joinFamily'> = {
  open: ({ world }, { proof, familyId, deviceName, ...details }) =>
    spendProof(world, { proof, familyId }, async work => {
      const { phone } = proof;
      const invite = await work.get(Invites, INVITE_ID);
      if (invite?.phone !== phone || invite.purgeAt <= work.now) {
        refuse('inviteGone');
      }
      removeInvite(work);
      const parent = await addParent(work, {
        ...details,
        phone,
        role: 'coparent',
      });
      await announceSignIn(work, parent, deviceName);
      return openParentSession(work, parent, deviceName);
    }),
};
