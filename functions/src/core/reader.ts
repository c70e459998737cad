import DataLoader from 'dataloader';
import type {
  Query as FirestoreQuery,
  Transaction,
} from 'firebase-admin/firestore';
import {
  pathOf,
  type Collection,
  type Stored,
} from '../../../domain/collections';
import type { Query } from '../../../domain/query';
import { refuse } from './refuse';
import type { World } from './world';

/** For work that touches root collections only. */
export const NO_FAMILY = '';

/** Reads one family's records. Gets made together cost one round trip, and each is made once. */
export class Reader {
  readonly now: number;
  private readonly loader: DataLoader<string, unknown>;

  constructor(
    readonly world: World,
    readonly familyId: string,
    private readonly transaction?: Transaction,
  ) {
    this.now = world.now();
    this.loader = new DataLoader(async paths => {
      const refs = paths.map(path => world.db.doc(path));
      const snapshots = await (transaction
        ? transaction.getAll(...refs)
        : world.db.getAll(...refs));
      return snapshots.map(snapshot => snapshot.data());
    });
  }

  async get<T extends Stored>(collection: Collection<T>, id: string) {
    const path = this.pathTo(collection, id);
    return this.current(path, await this.loader.load(path)) as T | undefined;
  }

  async need<T extends Stored>(collection: Collection<T>, id: string) {
    return (await this.get(collection, id)) ?? refuse('notFound');
  }

  /** In a transaction, the filters see what was stored before it began, not its own writes. */
  async list<T extends Stored>(query: Query<T>): Promise<T[]> {
    const built = this.build(query);
    const { docs } = await (this.transaction?.get(built) ?? built.get());
    return docs.flatMap(snapshot => {
      const stored = snapshot.data();
      this.loader.prime(snapshot.ref.path, stored);
      return (this.current(snapshot.ref.path, stored) as T | undefined) ?? [];
    });
  }

  protected pathTo(collection: Collection, id: string) {
    if (id.includes('/')) {
      refuse('notFound');
    }
    return `${pathOf(collection, this.familyId)}/${id}`;
  }

  protected current(_path: string, stored: unknown) {
    return stored;
  }

  private build({ collection, where, orderBy, startAfter, limit }: Query) {
    let built: FirestoreQuery = this.world.db
      .collection(pathOf(collection, this.familyId))
      .limit(limit);
    where?.forEach(filter => (built = built.where(...filter)));
    orderBy?.forEach(order => (built = built.orderBy(...order)));
    return startAfter ? built.startAfter(...startAfter) : built;
  }
}
