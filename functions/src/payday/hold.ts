import { instantOf, localDay } from '../../../domain/days';
import { Families } from '../../../domain/records/family';
import {
  Paydays,
  type HeldReason,
  type Payday,
} from '../../../domain/records/payday';
import { once } from '../core/once';
import { transact, type Work } from '../core/work';
import { notifyParents } from '../notices/notify';
import { enqueue, type Task } from '../outbox/task';
import { textParents } from '../texts/send';
import { standingOf } from './standing';

const MORNING = '08:00';

export function hold(work: Work, payday: Payday, heldReason: HeldReason) {
  if (payday.heldReason !== heldReason) {
    notifyParents(work, {
      kind: 'paydayHeld',
      subjectId: payday.id,
      amountCents: payday.totalCents,
    });
  }
  return work.put(Paydays, { ...payday, status: 'held', heldReason });
}

export const textIfStillHeld: Task<Pick<Payday, 'id' | 'heldReason'>> = {
  kind: 'textIfStillHeld',
  run: ({ world, familyId, entryId }, input) =>
    transact(world, familyId, async work => {
      const payday = await work.get(Paydays, input.id);
      if (payday?.heldReason === input.heldReason) {
        const id = `hold_${entryId}`;
        await once(
          work,
          { id, callerId: familyId, name: 'hold', input },
          async () => textParents(work, await standingOf(work, payday)),
        );
      }
    }),
};

/** The clock holds paydays at midnight, and no parent wants that text before morning. */
export async function textAboutHold(work: Work, payday: Payday) {
  const { utcOffsets } = await work.need(Families, work.familyId);
  const morning = instantOf(
    utcOffsets,
    localDay(utcOffsets, work.now),
    MORNING,
  );
  enqueue(
    work,
    textIfStillHeld,
    { id: payday.id, heldReason: payday.heldReason },
    morning > work.now ? morning : undefined,
  );
}
