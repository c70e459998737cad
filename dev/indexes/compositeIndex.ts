import { uniqBy } from 'es-toolkit';
import type { Query } from '../../domain/query';

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** The composite index that Firestore asks for, or null if its single-field indexes are enough. */
export function compositeIndex({
  collection,
  where = [],
  orderBy = [],
}: Query) {
  const fieldsWith = (...operators: string[]) =>
    where
      .filter(([, operator]) => operators.includes(operator))
      .map(([field]) => field)
      .sort();
  const ascending = (fieldPath: string) => ({ fieldPath, order: ORDERS.asc });

  const contained = fieldsWith('array-contains').map(fieldPath => ({
    fieldPath,
    arrayConfig: 'CONTAINS',
  }));
  const equal = fieldsWith('==', 'in').map(ascending);
  const sorted = uniqBy(
    [
      ...orderBy.map(([fieldPath, order]) => ({
        fieldPath,
        order: ORDERS[order],
      })),
      ...fieldsWith('<', '<=', '>', '>=').map(ascending),
    ],
    ({ fieldPath }) => fieldPath,
  ).filter(
    // Every index ends with the id, in the direction of the field before it.
    ({ fieldPath, order }, index, all) =>
      fieldPath !== '__name__' ||
      order !== (all[index - 1]?.order ?? ORDERS.asc),
  );

  const fields = [...contained, ...equal, ...sorted];
  return fields.length > 1 && fields.length > equal.length
    ? { collectionGroup: collection.name, queryScope: 'COLLECTION', fields }
    : null;
}
