import type { CollectionReference } from 'firebase-admin/firestore';
import type { CallInput } from '../../domain/calls';
import type { SignIn } from '../../domain/session';
import type { Driver } from './driver';

/** Changes settings, and lets the scheduler act on them. */
export async function changeSettings(
  driver: Driver,
  { owner }: { owner: SignIn },
  changes: CallInput<'updateSettings'>,
) {
  await driver.call(owner, 'updateSettings', changes);
  await driver.sweep();
}

/** Every document that the product has stored, by path. It asks Firestore which collections exist. */
export async function everyDocument({ world: { db } }: Driver) {
  const roots = (await db.listCollections()).filter(
    ({ id }) => id !== 'standIns',
  );
  const families = await db.collection('families').listDocuments();
  const nested = await Promise.all(
    families.map(family => family.listCollections()),
  );
  const read = async (collection: CollectionReference) =>
    (await collection.get()).docs.map(
      doc => [doc.ref.path, doc.data()] as const,
    );
  const entries = await Promise.all([...roots, ...nested.flat()].map(read));
  return Object.fromEntries(entries.flat());
}
