import { isEqual } from 'es-toolkit';
import { DAY } from '../../../domain/days';
import { Families, type Family } from '../../../domain/records/family';
import { utcOffsetsOf } from '../../../domain/zones';
import { transact } from '../core/work';
import type { Step } from './step';

/** From the family's first day, for its history, to well past any spell offline. */
export const offsetsFor = (
  { timezone, createdAt }: Pick<Family, 'timezone' | 'createdAt'>,
  now: number,
) => utcOffsetsOf(timezone, createdAt - DAY, now + 400 * DAY);

export const publishOffsets: Step = (world, familyId) =>
  transact(world, familyId, async work => {
    const family = await work.need(Families, familyId);
    const utcOffsets = offsetsFor(family, work.now);
    if (!isEqual(utcOffsets, family.utcOffsets)) {
      work.put(Families, { ...family, utcOffsets });
    }
    return work.now + 30 * DAY;
  });
