import { Operations } from '../../../domain/records/system';
import { keyedHash } from './hash';
import { refuse } from './refuse';
import type { Work } from './work';

interface Operation {
  id: string;
  callerId: string;
  name: string;
  input: unknown;
}

/** A repeat gets the first result. The same id with anything else changed is refused. */
export async function once<Result>(
  work: Work,
  { id, callerId, name, input }: Operation,
  body: () => Promise<Result>,
): Promise<Result> {
  const fingerprint = keyedHash(work.world, callerId, name, input);
  const earlier = await work.get(Operations, id);
  if (earlier) {
    return earlier.fingerprint === fingerprint
      ? (earlier.result as Result)
      : refuse('operationReused');
  }
  const result = await body();
  work.add(Operations, {
    id,
    callerId,
    fingerprint,
    result: result ?? null,
    createdAt: work.now,
  });
  return result;
}
