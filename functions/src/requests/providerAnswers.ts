import { MAX_LOOKUPS_AN_HOUR } from '../../../domain/calls/requests';
import { HOUR } from '../../../domain/days';
import { ProviderAnswers } from '../../../domain/records/requests';
import { describeFault } from '../core/faults';
import { keyedHash } from '../core/hash';
import { countUse } from '../core/rateLimit';
import { NO_FAMILY, type Reader } from '../core/reader';
import { refuse } from '../core/refuse';
import { transact } from '../core/work';

/** One kind of thing that providers are asked, and for how long an answer serves every family. */
export interface Topic {
  name: string;
  freshMs: number;
}

const LOOKUPS = { name: 'lookups', max: MAX_LOOKUPS_AN_HOUR, windowMs: HOUR };

/** All families draw on one quota at each provider, so no one family may use it up. */
async function countLookup({ world, familyId }: Reader) {
  if (
    await transact(world, NO_FAMILY, work => countUse(work, LOOKUPS, familyId))
  ) {
    refuse('lookedTooOften');
  }
}

/** One answer for each key. `fetch` gets the keys that have no fresh one, and answers in their order. */
export async function sharedAnswers<Answer>(
  reader: Reader,
  { name, freshMs }: Topic,
  keys: string[],
  fetch: (missing: string[]) => Promise<Answer[]>,
): Promise<Answer[]> {
  const { world } = reader;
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
    await countLookup(reader);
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
  reader: Reader,
  topic: Topic,
  fetch: () => Promise<Item[]>,
  key = '',
): Promise<Item[]> =>
  (
    await sharedAnswers(reader, topic, [key], async () => [await fetch()])
  ).flat();
