import { collectionsWith } from '../../../domain/allCollections';
import type { Collection } from '../../../domain/collections';
import { BATCH } from '../../../domain/queries/household';
import { lostRace } from '../core/lostRace';
import type { World } from '../core/world';

async function expire(world: World, collection: Collection) {
  const { docs } = await world.db
    .collectionGroup(collection.name)
    .where('purgeAt', '<=', world.now())
    .select()
    .limit(BATCH)
    .get();
  await Promise.all(
    docs.map(({ ref, updateTime }) =>
      // A new code or lock may have taken the same id since it was read.
      ref.delete({ lastUpdateTime: updateTime }).catch(error => {
        if (!lostRace(error)) {
          throw error;
        }
      }),
    ),
  );
  if (docs.length === BATCH) {
    await expire(world, collection);
  }
}

/** Deletes every record whose `purgeAt` has passed. It reads no record that has not expired. */
export async function expireRecords(world: World) {
  await Promise.all(
    collectionsWith('purgeAt').map(collection => expire(world, collection)),
  );
}
