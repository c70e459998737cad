import { omitBy } from 'es-toolkit';
import type { CallInput } from '../../domain/calls';
import type { SignIn } from '../../domain/session';
import { readDocuments } from '../fixture/documents';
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

/** Every document that the product has stored, by path. */
export const everyDocument = async ({ world }: Driver) =>
  omitBy(await readDocuments(world.db), (_, path) =>
    path.startsWith('standIns'),
  );
