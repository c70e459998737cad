import { MAX_ZONE_MOVES_DAILY } from '../../../domain/calls/household';
import { DAY } from '../../../domain/days';
import { moveClocks } from '../../../domain/household/moveClocks';
import { Families, Parents } from '../../../domain/records/family';
import type { Handler } from '../core/feature';
import { countUse, holdToRate } from '../core/rateLimit';
import { offsetsFor } from '../schedule/offsets';
import { wake } from '../schedule/wake';
import { setTexts } from '../texts/optIn';
import { textParent } from '../texts/send';

const OPT_IN_TEXTS = { name: 'optInTexts', max: 3, windowMs: DAY };

/** Each one adds to the family's record, which every device reads. */
const ZONE_MOVES = {
  name: 'zoneMoves',
  max: MAX_ZONE_MOVES_DAILY,
  windowMs: DAY,
};

export const updateSettings: Handler<'updateSettings'> = {
  async transact({ work, family }, changes) {
    const next = { ...family, ...changes };
    const moved = next.timezone !== family.timezone;
    if (moved) {
      await holdToRate(work, ZONE_MOVES, family.id);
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
    await setTexts(work, parent, smsOptIn);
    if (smsOptIn && !(await countUse(work, OPT_IN_TEXTS, parent.id))) {
      // If the carrier still blocks the number, this text finds out now rather than on Thursday.
      textParent(work, parent, 'Texts are on. Reply STOP to opt out.');
    }
  },
};
