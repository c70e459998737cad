import { calls, type CallName } from '../../domain/calls';
import type { CallSpec } from '../../domain/calls/define';
import { readCause, Refusal } from '../../domain/refusal';
import { Operations } from '../../domain/records/system';
import { sessionSchema } from '../../domain/session';
import { admitCaller } from './core/caller';
import type { Handler, MemberScope } from './core/feature';
import { once } from './core/once';
import { Reader } from './core/reader';
import { refuse } from './core/refuse';
import { transact } from './core/work';
import type { World } from './core/world';
import { handlers } from './features';

export const MAX_REQUEST_BYTES = 64 * 1024;

export interface IncomingCall {
  name: string;
  data: unknown;
  bytes: number;
  /** From the verified ID token. */
  auth: { uid: string; token: object } | undefined;
  address: string;
}

const isCallName = (name: string): name is CallName =>
  Object.hasOwn(calls, name);

function checkInput(spec: CallSpec, data: unknown) {
  const checked = spec.input.safeParse(data);
  if (checked.success) {
    return checked.data;
  }
  const [issue] = checked.error.issues;
  const field = issue?.path.join('.') ?? '';
  throw new Refusal({ ...readCause(issue?.message ?? '', field), field });
}

/** The one way in for every callable: it checks the size, the caller and the input. */
export async function dispatchCall(
  world: World,
  { name, data, bytes, auth, address }: IncomingCall,
): Promise<unknown> {
  if (!isCallName(name)) {
    refuse('notFound');
  }
  if (bytes > MAX_REQUEST_BYTES) {
    refuse('requestTooLarge');
  }
  const spec: CallSpec = calls[name];
  // TypeScript cannot see that `name` pairs this handler with this input.
  const handler = handlers[name] as Handler<CallName>;
  if ('open' in handler) {
    return handler.open({ world, address }, checkInput(spec, data) as never);
  }

  const session =
    sessionSchema.safeParse({ ...auth?.token, userId: auth?.uid }).data ??
    refuse('signedOut');
  const fields: { operationId?: string; childId?: string | null } = checkInput(
    spec,
    data,
  );
  const input = fields as never;
  const { operationId: id, childId } = fields;
  const admit = (reader: Reader) =>
    admitCaller(reader, session, spec.roles, childId ?? undefined);
  const needs = 'needs' in handler ? handler.needs?.(input) ?? [] : [];

  const transactOnce: MemberScope['transact'] = body =>
    transact(world, session.familyId, async work => {
      const [caller] = await Promise.all([
        admit(work),
        id && work.get(Operations, id),
        ...needs.map(need => work.get(need.collection, need.id)),
      ]);
      const perform = () => body({ ...caller, work });
      return id
        ? once(work, { id, callerId: session.userId, name, input }, perform)
        : perform();
    });

  if ('transact' in handler) {
    return transactOnce(scope => handler.transact(scope, input));
  }
  const reader = new Reader(world, session.familyId);
  return handler.run(
    { ...(await admit(reader)), world, reader, transact: transactOnce },
    input,
  );
}
