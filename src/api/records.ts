import {
  collection as collectionAt,
  deleteDoc,
  doc,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  setDoc,
  startAfter,
  where,
  type DocumentSnapshot,
  type Firestore,
  type FirestoreError,
  type QuerySnapshot,
} from 'firebase/firestore';
import { pathOf, type Stored } from '../../domain/collections';
import type { Query, Ref } from '../../domain/query';
import type { Api } from './api';

type Snapshot = DocumentSnapshot | QuerySnapshot;

const rowsOf = <T extends Stored>(snapshot: Snapshot) =>
  ('docs' in snapshot ? snapshot.docs : [snapshot]).flatMap(
    row => (row.data() as T | undefined) ?? [],
  );

export function openRecords(
  firestore: Firestore,
): Pick<Api, 'listen' | 'fetch' | 'saveOwn' | 'removeOwn'> {
  const toDoc = (familyId: string, { collection, id }: Ref) =>
    doc(firestore, pathOf(collection, familyId), id);

  const toQuery = (familyId: string, source: Query) =>
    query(
      collectionAt(firestore, pathOf(source.collection, familyId)),
      ...(source.where ?? []).map(filter => where(...filter)),
      ...(source.orderBy ?? []).map(order => orderBy(...order)),
      ...(source.startAfter ? [startAfter(...source.startAfter)] : []),
      limit(source.limit),
    );

  return {
    listen(familyId, source, observer) {
      const options = { includeMetadataChanges: true };
      const handlers = {
        // The SDK's cache starts empty at each launch, so its snapshots would hide the saved rows.
        next: (snapshot: Snapshot) =>
          snapshot.metadata.fromCache
            ? observer.onStale()
            : observer.onRows(rowsOf(snapshot)),
        error: ({ code }: FirestoreError) =>
          observer.onError(code === 'permission-denied'),
      };
      return 'id' in source
        ? onSnapshot(toDoc(familyId, source), options, handlers)
        : onSnapshot(toQuery(familyId, source), options, handlers);
    },
    fetch: async (familyId, source) =>
      rowsOf(await getDocsFromServer(toQuery(familyId, source))),
    saveOwn: (familyId, collection, record) =>
      setDoc(toDoc(familyId, { collection, id: record.id }), record),
    removeOwn: (familyId, record) => deleteDoc(toDoc(familyId, record)),
  };
}
