import {
  onDocumentCreated,
  type DocumentOptions,
} from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableRequest,
  type HttpsOptions,
  type Request,
} from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { SHARED_FUNCTION, STANDALONE_CALLS } from '../../domain/calls/path';
import type { Collection, Stored } from '../../domain/collections';
import { Jobs, Outbox } from '../../domain/records/system';
import { Refusal } from '../../domain/refusal';
import { describeFault } from './core/faults';
import type { Webhook } from './core/feature';
import type { World } from './core/world';
import { dispatchCall } from './dispatch';
import { webhooks } from './features';
import { expireRecords } from './household/expiry';
import { carryOutNew } from './outbox/carryOut';
import { JOB_LEASE, runJob, sweep } from './schedule/sweep';

/** Google's front end appends the address that it saw. Whatever stands before it is the caller's claim. */
const addressOf = (request: Request) =>
  request.get('x-forwarded-for')?.split(',').pop()?.trim() ?? request.ip ?? '';

/** Every Cloud Function, by name. `world` is asked for at run time, when secrets can be read. */
export function createBackend(
  world: () => World,
  options: Pick<HttpsOptions, 'secrets'> = {},
) {
  const callable = (nameOf: (request: CallableRequest) => string) =>
    onCall(options, async request => {
      const name = nameOf(request);
      try {
        return await dispatchCall(world(), {
          name,
          data: request.data,
          bytes: request.rawRequest.rawBody.length,
          auth: request.auth,
          address: addressOf(request.rawRequest),
        });
      } catch (error) {
        if (error instanceof Refusal) {
          throw new HttpsError(
            'failed-precondition',
            error.message,
            error.reason,
          );
        }
        world().report('callFailed', { name, fault: describeFault(error) });
        throw new HttpsError('unknown', 'serverFault');
      }
    });

  const endpoint = (name: string, { warm, handle }: Webhook) =>
    onRequest(
      { ...options, minInstances: warm ? 1 : 0 },
      async (request, response) => {
        try {
          const { status, body } = await handle(world(), {
            url: request.originalUrl,
            headers: request.headers,
            rawBody: request.rawBody?.toString() ?? '',
          });
          response.status(status).send(body);
        } catch (error) {
          world().report('webhookFailed', {
            name,
            fault: describeFault(error),
          });
          response.sendStatus(500);
        }
      },
    );

  const trigger = <T extends Stored>(
    { name, schema }: Collection<T>,
    handle: (world: World, record: T) => Promise<void>,
    limits: Pick<DocumentOptions, 'timeoutSeconds' | 'concurrency'>,
  ) =>
    onDocumentCreated(
      { ...options, ...limits, document: `${name}/{id}`, memory: '512MiB' },
      event => handle(world(), schema.parse(event.data?.data())),
    );

  return {
    ...Object.fromEntries([
      ...STANDALONE_CALLS.map(name => [name, callable(() => name)] as const),
      ...Object.entries(webhooks).map(
        ([name, webhook]) => [name, endpoint(name, webhook)] as const,
      ),
    ]),
    [SHARED_FUNCTION]: callable(
      ({ rawRequest }) => rawRequest.path.split('/').pop() ?? '',
    ),
    onOutboxEntry: trigger(Outbox, carryOutNew, { timeoutSeconds: 300 }),
    // A job works on many families at once, and by default one instance would take 80 jobs.
    onJob: trigger(Jobs, runJob, {
      timeoutSeconds: JOB_LEASE / 1000,
      concurrency: 4,
    }),
    everyMinute: onSchedule(
      { ...options, schedule: '* * * * *', memory: '512MiB' },
      () => sweep(world()),
    ),
    everyHour: onSchedule(
      { ...options, schedule: '30 * * * *', timeoutSeconds: 540 },
      () => expireRecords(world()),
    ),
  };
}
