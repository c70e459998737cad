import { deleteApp, initializeApp } from 'firebase-admin/app';
import type { CallName, CallResult } from '../../domain/calls';
import { newId } from '../../domain/ids';
import { Jobs, Outbox } from '../../domain/records/system';
import type { SignIn } from '../../domain/session';
import { Reader } from '../../functions/src/core/reader';
import { dispatchCall } from '../../functions/src/dispatch';
import { webhooks } from '../../functions/src/features';
import { carryOutNew } from '../../functions/src/outbox/carryOut';
import { runJob, sweep } from '../../functions/src/schedule/sweep';
import { createDevWorld } from '../world';
import type { Driver } from './driver';

export interface LocalDriver extends Driver {
  /** What the backend has told the operator. */
  reports: { event: string; details: Record<string, unknown> }[];
  /** The network address that calls come from. Unset, each call has its own. */
  address?: string;
  close(): Promise<void>;
}

/** A Monday, 10:00 in New York. */
export const START = '2027-01-11T15:00:00Z';

const overTheWire = (value: unknown) => JSON.stringify(value ?? null);

/**
 * Runs the real handlers in this process, in a project of its own on the Firestore and Auth
 * emulators. Its clock stands still until it is moved, and it plays the triggers' part.
 */
export function createLocalDriver(
  projectId = `demo-${newId().toLowerCase()}`,
): LocalDriver {
  let now = Date.parse(START);
  const app = initializeApp(
    { projectId, serviceAccountId: `dev@${projectId}.invalid` },
    newId(),
  );

  const { world, standIns } = createDevWorld(app, {
    now: () => now,
    baseUrl: 'http://127.0.0.1',
    deliver: (name, request) => driver.deliver(name, request),
  });
  world.report = (event, details) => driver.reports.push({ event, details });

  const driver: LocalDriver = {
    world,
    controls: standIns.controls,
    reports: [],
    deliver: async (name, request) =>
      webhooks[name]?.handle(world, request) ?? { status: 404 },
    async call<N extends CallName>(as: SignIn | null, name: N, input: unknown) {
      const body = overTheWire(input);
      const result = await dispatchCall(world, {
        name,
        data: JSON.parse(body),
        bytes: Buffer.byteLength(body),
        auth: as ? { uid: as.session.userId, token: as.session } : undefined,
        address: driver.address ?? newId(),
      });
      return JSON.parse(overTheWire(result)) as CallResult<N>;
    },
    async settle() {
      const { docs } = await world.db
        .collection(Outbox.name)
        .where('atOnce', '==', true)
        .get();
      docs.sort((a, b) => a.createTime.toMillis() - b.createTime.toMillis());
      for (const doc of docs) {
        await carryOutNew(world, Outbox.schema.parse(doc.data()));
      }
      if (docs.length > 0) {
        await driver.settle();
      }
    },
    async setClock(to) {
      now = new Date(to).getTime();
    },
    async sweep() {
      await sweep(world);
      const { docs } = await world.db.collection(Jobs.name).get();
      for (const doc of docs) {
        await runJob(world, Jobs.schema.parse(doc.data()));
      }
      await driver.settle();
    },
    async travelTo(to) {
      await driver.settle();
      await driver.setClock(to);
      await driver.sweep();
    },
    read: familyId => new Reader(world, familyId),
    async close() {
      await world.db.terminate();
      await deleteApp(app);
    },
  };
  return driver;
}
