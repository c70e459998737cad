import { memoize, retry } from 'es-toolkit';
import { deleteApp } from 'firebase-admin/app';
import type { Query } from 'firebase-admin/firestore';
import { callPath } from '../../domain/calls/path';
import { newId } from '../../domain/ids';
import { Jobs, Outbox } from '../../domain/records/system';
import { Refusal } from '../../domain/refusal';
import type { SignIn } from '../../domain/session';
import { Reader } from '../../functions/src/core/reader';
import { sweep } from '../../functions/src/schedule/sweep';
import { projectId } from '../addresses';
import { setClock } from '../clock';
import { joinStack } from '../functions/stack';
import type { Driver } from './driver';

export interface RemoteDriver extends Driver {
  /** Reaches any callable function, even one outside the contract. */
  callFunction<Result>(
    as: SignIn | null,
    path: string,
    input?: unknown,
  ): Promise<Result>;
  /** Empties Firestore and Auth. */
  wipe(): Promise<void>;
  close(): Promise<void>;
}

async function postJson(url: string, body: unknown, headers?: object) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

const isEmpty = async (query: Query) => (await query.limit(1).get()).empty;

/** Calls the Functions emulator over HTTP, as the app does. Its clock runs on after it is moved. */
export function createRemoteDriver(): RemoteDriver {
  const { app, world, standIns, deliver, urls } = joinStack(newId());
  const jobs = world.db.collection(Jobs.name);
  const untried = world.db.collection(Outbox.name).where('atOnce', '==', true);

  const authorization = memoize(async (token: string) => {
    const { idToken } = await postJson(
      `${urls.auth}/identitytoolkit.googleapis.com/v1/accounts:signInWithCustomToken?key=any`,
      { token, returnSecureToken: true },
    );
    return { authorization: `Bearer ${idToken}` };
  });

  const driver: RemoteDriver = {
    world,
    controls: standIns.controls,
    deliver,
    call: (as, name, input) => driver.callFunction(as, callPath(name), input),
    async callFunction(as, path, input) {
      const { result, error } = await postJson(
        `${urls.functions}/${path}`,
        { data: input ?? null },
        {
          ...(as && (await authorization(as.token))),
          // Each call has its own address, so that setting up uses none of the browser's allowance.
          'x-forwarded-for': newId(),
        },
      );
      if (error) {
        throw error.details
          ? new Refusal(error.details)
          : new Error(`${name} failed: ${error.message}`);
      }
      return result;
    },
    settle: () =>
      retry(
        async () => {
          // Jobs first: a job adds to the outbox before it ends.
          if (!(await isEmpty(jobs)) || !(await isEmpty(untried))) {
            throw new Error(
              'The triggers left a job or an outbox entry undone.',
            );
          }
        },
        { delay: 20, retries: 2000 },
      ),
    setClock: async to => setClock(to),
    async sweep() {
      await sweep(world);
      await driver.settle();
    },
    async travelTo(to) {
      await driver.settle();
      await driver.setClock(to);
      await driver.sweep();
    },
    read: familyId => new Reader(world, familyId),
    async wipe() {
      const project = `emulator/v1/projects/${projectId}`;
      await Promise.all(
        [
          `${urls.firestore}/${project}/databases/(default)/documents`,
          `${urls.auth}/${project}/accounts`,
        ].map(url => fetch(url, { method: 'DELETE' })),
      );
    },
    async close() {
      await world.db.terminate();
      await deleteApp(app);
    },
  };
  return driver;
}
