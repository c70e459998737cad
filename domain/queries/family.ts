import { select } from '../query';
import { Children, Parents } from '../records/family';

export const MAX_CHILDREN = 12;
export const MAX_PARENTS = 2;

export const familyChildren = () =>
  select(Children, {
    where: [['deletedAt', '==', null]],
    orderBy: [['birthDate', 'asc']],
    limit: MAX_CHILDREN,
  });

export const familyParents = () => select(Parents, { limit: MAX_PARENTS });
