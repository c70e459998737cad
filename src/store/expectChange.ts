import type { Collection, Stored } from '../../domain/collections';
import type { Expectation } from './live';

/** Shows `row` with `changes`, marked as pending, until the server confirms or refuses them. */
export const expectChange = <T extends Stored>(
  collection: Collection<T>,
  row: NoInfer<T>,
  changes: Partial<NoInfer<T>>,
): Expectation => ({
  collection: collection.name,
  id: row.id,
  from: Object.fromEntries(
    Object.keys(changes).map(name => [name, Reflect.get(row, name)]),
  ),
  to: changes,
});
