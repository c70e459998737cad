import type { CallName, CallResult, CheckedInput } from '../../../domain/calls';
import type { Ref } from '../../../domain/query';
import type { WebhookRequest } from '../gateways/webhook';
import type { Task } from '../outbox/task';
import type { Caller } from './caller';
import type { Reader } from './reader';
import type { Work } from './work';
import type { World } from './world';

export interface TransactionScope extends Caller {
  work: Work;
}

export interface MemberScope extends Caller {
  world: World;
  reader: Reader;
  /** The call's one transaction: it checks the caller again, and happens once per `operationId`. */
  transact<Result>(
    body: (scope: TransactionScope) => Promise<Result>,
  ): Promise<Result>;
}

export interface OpenScope {
  world: World;
  /** The caller's network address, for rate limits. */
  address: string;
}

type Body<N extends CallName, Scope> = (
  scope: Scope,
  input: CheckedInput<N>,
) => Promise<CallResult<N>>;

export type Handler<N extends CallName> =
  | {
      /** The whole call is one transaction. */
      transact: Body<N, TransactionScope>;
      /** Records to fetch in the same round trip as the caller's. */
      needs?: (input: CheckedInput<N>) => Ref[];
    }
  /** For a call that only reads, or that waits for a provider. */
  | { run: Body<N, MemberScope> }
  /** For a call that needs no sign-in. */
  | { open: Body<N, OpenScope> };

export interface WebhookResponse {
  status: number;
  body?: unknown;
}

export interface Webhook {
  /** Keeps an instance running, for a provider that will not wait for a cold start. */
  warm?: boolean;
  handle(world: World, request: WebhookRequest): Promise<WebhookResponse>;
}

/** What one folder of the backend offers. `Calls` is its part of the call contract. */
export interface Feature<Calls = unknown> {
  calls: { [N in keyof Calls & CallName]: Handler<N> };
  tasks?: Task<never>[];
  webhooks?: Record<string, Webhook>;
}
