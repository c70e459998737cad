import { toMerged } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import type { Collection, Stored } from '../../../domain/collections';
import { Reader } from './reader';
import type { World } from './world';

type Write =
  | { mode: 'create' | 'set' | 'merge'; data: object }
  | { mode: 'delete'; data?: undefined };

/**
 * One Firestore transaction. Writes wait until the work is done, so the functions that share it
 * may read and write in any order, and each `get` sees what was written before it.
 */
export class Work extends Reader {
  private readonly writes = new Map<string, Write>();

  /** Fails the whole transaction if the record exists. */
  add<T extends Stored>(collection: Collection<T>, record: NoInfer<T>): T {
    const path = this.pathTo(collection, record.id);
    if (this.writes.get(path)?.data) {
      throw new Error(`${path} was added twice`);
    }
    this.writes.set(path, { mode: 'create', data: record });
    return record;
  }

  put<T extends Stored>(collection: Collection<T>, record: NoInfer<T>): T {
    const path = this.pathTo(collection, record.id);
    const isNew = this.writes.get(path)?.mode === 'create';
    this.writes.set(path, { mode: isNew ? 'create' : 'set', data: record });
    return record;
  }

  /** Merges fields, maps deeply, without reading the record, and so without waiting on its lock. */
  merge<T extends Stored>(
    collection: Collection<T>,
    fields: Stored & Partial<NoInfer<T>>,
  ) {
    const path = this.pathTo(collection, fields.id);
    const { mode = 'merge', data = {} } = this.writes.get(path) ?? {};
    this.writes.set(path, {
      mode: mode === 'delete' ? 'set' : mode,
      data: toMerged(data, fields),
    });
  }

  remove(collection: Collection, id: string) {
    this.writes.set(this.pathTo(collection, id), { mode: 'delete' });
  }

  protected override current(path: string, stored: unknown) {
    const write = this.writes.get(path);
    if (write?.mode === 'merge') {
      return toMerged(stored ?? {}, write.data);
    }
    return write ? write.data : stored;
  }

  flushTo(transaction: Transaction) {
    for (const [path, write] of this.writes) {
      const ref = this.world.db.doc(path);
      if (write.mode === 'delete') {
        transaction.delete(ref);
      } else if (write.mode === 'create') {
        transaction.create(ref, write.data);
      } else {
        transaction.set(ref, write.data, { merge: write.mode === 'merge' });
      }
    }
  }
}

/**
 * `body` can run again, even after a commit that landed. So it reads its own record first, and
 * reaches a provider only through the outbox.
 */
export const transact = <Result>(
  world: World,
  familyId: string,
  body: (work: Work) => Promise<Result>,
): Promise<Result> =>
  world.db.runTransaction(async transaction => {
    const work = new Work(world, familyId, transaction);
    const result = await body(work);
    work.flushTo(transaction);
    return result;
  });
