import type { CallInput, CallName, CallResult } from '../../domain/calls';
import type { Collection, Stored } from '../../domain/collections';
import type { Query, Ref } from '../../domain/query';
import type { Cause } from '../../domain/refusal';
import type { Session } from '../../domain/session';

/** A refusal changed nothing. After any other failure, nobody knows whether the call landed. */
export type Outcome<Result> =
  | { ok: true; result: Result }
  | { ok: false; refused: boolean; cause: Cause };

/** A query, or one record. */
export type Source<T extends Stored = Stored> = Query<T> | Ref<T>;

export interface Observer {
  onRows(rows: Stored[]): void;
  /** The listener has lost the server, and goes on trying. */
  onStale(): void;
  /** The listener has ended. */
  onError(denied: boolean): void;
}

/** The backend, as the rest of the app sees it. */
export interface Api {
  call<N extends CallName>(
    name: N,
    input: CallInput<N>,
  ): Promise<Outcome<CallResult<N>>>;
  listen(familyId: string, source: Source, observer: Observer): () => void;
  /** Reads once, from the server. It throws if the server cannot be reached. */
  fetch<T extends Stored>(familyId: string, query: Query<T>): Promise<T[]>;
  /** For the few records that a person owns. */
  saveOwn<T extends Stored>(
    familyId: string,
    collection: Collection<T>,
    record: T,
  ): Promise<void>;
  removeOwn(familyId: string, record: Ref): Promise<void>;
  /** Skips the wait that listeners have built up while the network was away. */
  reconnect(): Promise<void>;
  signIn(token: string): Promise<void>;
  signOut(): Promise<void>;
  /** Who Firebase Auth remembers, once it has read its own storage. */
  currentUserId(): Promise<string | undefined>;
  currentSession(): Promise<Session | undefined>;
}
