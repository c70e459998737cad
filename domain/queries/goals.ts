import { MAX_GOALS } from '../goals';
import { select } from '../query';
import { Goals } from '../records/goals';

export const goalsOf = (childId: string) =>
  select(Goals, { where: [['childId', '==', childId]], limit: MAX_GOALS });
