import { ProviderAnswers } from '../../../domain/records/requests';
import { describeFault } from '../core/faults';
import { keyedHash } from '../core/hash';
import { NO_FAMILY, Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import { transact } from '../core/work';
import type { World } from '../core/world';

/** One kind of thing that providers are asked, and for how long an answer serves every family. */
export interface Topic {
  name: string;
  freshMs: number;
}

/** One answer for each key. `fetch` gets the keys that have no fresh one, and answers in their order. */
export async function sharedAnswers<Answer>(
  world: World,
  { name, freshMs }: Topic,
  keys: string[],
  fetch: (missing: string[]) => Promise<Answer[]>,
): Promise<Answer[]> {
  const reader = new Reader(world, NO_FAMILY);
  const entries = await Promise.all(
    keys.map(async key => {
      const id = keyedHash(world, name, key);
      const kept = await reader.get(ProviderAnswers, id);
      return {
        id,
        key,
        json: kept && kept.purgeAt > reader.now ? kept.json : '',
      };
    }),
  );
  const missing = entries.filter(({ json }) => !json);
  if (missing.length > 0) {
    const answers = await fetch(missing.map(({ key }) => key)).catch(error => {
      world.report('providerDown', { name, fault: describeFault(error) });
      return refuse('providerDown');
    });
    missing.forEach((entry, index) => {
      entry.json = JSON.stringify(answers[index]);
    });
    await transact(world, NO_FAMILY, async work => {
      for (const { id, json } of missing) {
        work.put(ProviderAnswers, { id, json, purgeAt: reader.now + freshMs });
      }
    });
  }
  return entries.map(({ json }) => JSON.parse(json));
}

/** A list that is fetched and kept whole. */
export const sharedList = async <Item>(
  world: World,
  topic: Topic,
  fetch: () => Promise<Item[]>,
  key = '',
): Promise<Item[]> =>
  (
    await sharedAnswers(world, topic, [key], async () => [await fetch()])
  ).flat();
