import { DAY } from '../../../domain/days';
import { moveClocks } from '../../../domain/household/moveClocks';
import { Families, Parents } from '../../../domain/records/family';
import type { Handler } from '../core/feature';
import { countUse } from '../core/rateLimit';
import { offsetsFor } from '../schedule/offsets';
import { wake } from '../schedule/wake';
import { closeParentPrompts } from '../texts/prompts';
import { textParent } from '../texts/send';

const OPT_IN_TEXTS = { name: 'optInTexts', max: 3, windowMs: DAY };

export const updateSettings: Handler<'updateSettings'> = {
  async transact({ work, family }, changes) {
    const next = { ...family, ...changes };
    const moved = next.timezone !== family.timezone;
    if (moved) {
      const zone = offsetsFor(next, work.now);
      next.utcOffsets = moveClocks(family.utcOffsets, zone, work.now);
    }
    if (moved || next.textTime !== family.textTime) {
      wake(work);
    }
    work.put(Families, next);
  },
};

export const setMyTexts: Handler<'setMyTexts'> = {
  async transact({ work, actor }, { smsOptIn }) {
    const parent = await work.need(Parents, actor.id);
    if (parent.smsOptIn === smsOptIn) {
      return;
    }
    work.put(Parents, { ...parent, smsOptIn });
    if (!smsOptIn) {
      await closeParentPrompts(work, parent.id);
    } else if (!(await countUse(work, OPT_IN_TEXTS, parent.id))) {
      // If the carrier still blocks the number, this text finds out now rather than on Thursday.
      textParent(work, parent, 'Texts are on. Reply STOP to opt out.');
    }
  },
};
