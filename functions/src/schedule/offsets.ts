import { isEqual } from 'es-toolkit';
import { DAY } from '../../../domain/days';
import { Families, type Family } from '../../../domain/records/family';
import { utcOffsetsOf } from '../../../domain/zones';
import { transact } from '../core/work';
import type { Step } from './step';

/** Well past any spell offline. */
const AHEAD = 400 * DAY;
/** The longest that a move to another zone waits for its moment. */
const MOVE_WAIT = 2 * DAY;

export const offsetsFor = (
  { timezone, createdAt }: Pick<Family, 'timezone' | 'createdAt'>,
  now: number,
) => utcOffsetsOf(timezone, createdAt - DAY, now + AHEAD);

/** Earlier offsets stay, since they may be those of a zone that the family has left. */
function extendOffsets({ timezone, utcOffsets }: Family, now: number) {
  const settled = utcOffsets.filter(({ from }) => from <= now + MOVE_WAIT);
  const since = settled.pop()?.from ?? now;
  return [...settled, ...utcOffsetsOf(timezone, since, now + AHEAD)];
}

export const publishOffsets: Step = (world, familyId) =>
  transact(world, familyId, async work => {
    const family = await work.need(Families, familyId);
    const utcOffsets = extendOffsets(family, work.now);
    if (!isEqual(utcOffsets, family.utcOffsets)) {
      work.put(Families, { ...family, utcOffsets });
    }
    return work.now + 30 * DAY;
  });
