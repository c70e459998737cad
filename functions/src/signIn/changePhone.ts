import { Parents, type Parent } from '../../../domain/records/family';
import type { Handler } from '../core/feature';
import type { Work } from '../core/work';
import { closeParentPrompts } from '../texts/prompts';
import { alertParents } from './alerts';
import { claimPhone, holderOf, releasePhone } from './phones';
import { checkCodeGuess, spendCode } from './textedCodes';

/** Gives the parent a number that they have proven. The old one stops working at once. */
export async function movePhone(work: Work, parent: Parent, phone: string) {
  if (phone !== parent.phone) {
    await claimPhone(work, { id: parent.id, phone });
    releasePhone(work, parent.phone);
    await closeParentPrompts(work, parent.id);
    // Sent before the record changes, so that it reaches the old number.
    await alertParents(
      work,
      `${parent.displayName} now signs in with the number ending ${phone.slice(
        -4,
      )}.`,
    );
  }
  return work.put(Parents, {
    ...parent,
    phone,
    phoneLostAt: null,
    frozenWithPhone: [],
  });
}

export const changePhone: Handler<'changePhone'> = {
  async run({ world, reader, actor, transact }, texted) {
    // A repeat after a lost answer would find its code spent.
    if (await holderOf(reader, actor.id, texted.phone)) {
      return;
    }
    await checkCodeGuess(world, texted.phone, () =>
      transact(async ({ work }) =>
        (await spendCode(work, texted))
          ? movePhone(work, await work.need(Parents, actor.id), texted.phone)
          : undefined,
      ),
    );
  },
};
