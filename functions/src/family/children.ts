import { omit } from 'es-toolkit';
import { isOfAge, MAX_AGE, MIN_AGE } from '../../../domain/children';
import type { Day } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { familyChildren, MAX_CHILDREN } from '../../../domain/queries/family';
import { Children } from '../../../domain/records/family';
import type { Handler } from '../core/feature';
import { refuse } from '../core/refuse';
import { openAreas } from '../ledger/balances';
import { setPin } from '../signIn/pins';

function needAge(birthDate: Day, today: Day) {
  if (!isOfAge(birthDate, today)) {
    refuse('ageRange', { min: MIN_AGE, max: MAX_AGE }, 'birthDate');
  }
}

export const addChild: Handler<'addChild'> = {
  async transact({ work, actor, family, today }, input) {
    needAge(input.birthDate, today);
    if ((await work.list(familyChildren())).length >= MAX_CHILDREN) {
      refuse('tooMany', { max: MAX_CHILDREN });
    }
    const childId = newId();
    await setPin(work, childId, input.pin);
    work.add(Children, {
      ...omit(input, ['operationId', 'pin']),
      id: childId,
      familyId: family.id,
      interestBasisPoints: 0,
      firstPayday: family.nextBuild,
      consent: { by: actor, at: work.now },
      createdAt: work.now,
      deletedAt: null,
    });
    openAreas(work, childId);
    return { childId };
  },
};

export const updateChild: Handler<'updateChild'> = {
  async transact({ work, today }, { childId, pin, ...details }) {
    const child = await work.need(Children, childId);
    if (details.birthDate !== child.birthDate) {
      needAge(details.birthDate, today);
    }
    if (pin) {
      await setPin(work, childId, pin);
    }
    work.put(Children, { ...child, ...details });
  },
};

export const resetPin: Handler<'resetPin'> = {
  transact: ({ work }, { childId, pin }) => setPin(work, childId, pin),
};
