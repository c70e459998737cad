import { useMemo } from 'react';
import type { Collection, Stored } from '../../domain/collections';
import { ref, type Query } from '../../domain/query';
import { useSession } from './useSession';
import { useAppDispatch } from './useStore';

/** One-time reads, and writes of the records that the person owns. Each throws if it fails. */
export function useRecords() {
  const dispatch = useAppDispatch();
  const { familyId } = useSession();
  return useMemo(() => {
    const ready = () => dispatch((_, __, { api }) => api());
    return {
      fetch: async <T extends Stored>(query: Query<T>) =>
        (await ready()).fetch(familyId, query),
      saveOwn: async <T extends Stored>(
        collection: Collection<T>,
        record: NoInfer<T>,
      ) => (await ready()).saveOwn(familyId, collection, record),
      removeOwn: async (collection: Collection, id: string) =>
        (await ready()).removeOwn(familyId, ref(collection, id)),
    };
  }, [dispatch, familyId]);
}
