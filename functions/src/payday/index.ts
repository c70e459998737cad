import { pick } from 'es-toolkit';
import type { paydayCalls } from '../../../domain/calls/payday';
import { isUnopened } from '../../../domain/payday/slips';
import { ref } from '../../../domain/query';
import { Children } from '../../../domain/records/family';
import { lineId, PaydayLines, Paydays } from '../../../domain/records/payday';
import type { Feature } from '../core/feature';
import type { Step } from '../schedule/step';
import {
  approve,
  cancel,
  decline,
  paydayAsSeen,
  unpaidPaydayAsSeen,
} from './decide';
import { textIfStillHeld } from './hold';
import { rebuild } from './rebuild';
import { runPaydays } from './schedule';

export const paydaySteps: Step[] = [runPaydays];

const needs = ({ paydayId }: { paydayId: string }) => [ref(Paydays, paydayId)];

export const payday: Feature<typeof paydayCalls> = {
  calls: {
    approvePayday: {
      needs,
      async transact({ work, actor }, seen) {
        const built = await paydayAsSeen(work, seen);
        const outcome = await approve(work, built, actor, 'app');
        return pick(outcome, ['status', 'heldReason']);
      },
    },
    declinePayday: {
      needs,
      async transact({ work, actor }, { reason, ...seen }) {
        await decline(
          work,
          await unpaidPaydayAsSeen(work, seen),
          actor,
          reason,
        );
      },
    },
    cancelPayday: {
      needs,
      async transact(scope, seen) {
        await cancel(scope, await unpaidPaydayAsSeen(scope.work, seen));
      },
    },
    rebuildPayday: { needs, transact: rebuild },
    setInterest: {
      async transact({ work }, { childId, basisPoints }) {
        work.merge(Children, { id: childId, interestBasisPoints: basisPoints });
      },
    },
    openPaySlip: {
      async transact({ work, actor }, { paydayId }) {
        const line = await work.need(PaydayLines, lineId(paydayId, actor.id));
        if (isUnopened(line)) {
          work.put(PaydayLines, { ...line, openedAt: work.now });
        }
      },
    },
  },
  tasks: [textIfStillHeld],
};
