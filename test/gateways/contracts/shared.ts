import { retry } from 'es-toolkit';
import type {
  ReadWebhook,
  WebhookRequest,
} from '../../../functions/src/gateways/webhook';

/** Called once for each test. It may give the same sandbox each time: tests make up their own ids. */
export type Open<Sandbox> = () => Sandbox | Promise<Sandbox>;

/** A vendor's sandbox may take a while. This gives it about 45 seconds to pass `check`. */
export const eventually = <Result>(check: () => Promise<Result>) =>
  retry(check, { retries: 45, delay: 1000 });

/** Checks that `read` takes the vendor's request and no forgery of it. Gives what it read. */
export function readSigned<Event>(
  read: ReadWebhook<Event>,
  request: WebhookRequest,
) {
  const altered = request.rawBody.replace(/[1-9]/, digit =>
    digit === '1' ? '2' : '1',
  );
  const event = read(request);

  expect(event).not.toBeNull();
  expect(read(request)).toEqual(event);
  expect(read({ ...request, headers: {} })).toBeNull();
  for (const rawBody of [altered, '', '{not a body']) {
    expect(read({ ...request, rawBody })).toBeNull();
  }
  return event;
}

export function expectWholeAndPositive(...amounts: number[]) {
  expect(
    amounts.filter(amount => !Number.isSafeInteger(amount) || amount <= 0),
  ).toEqual([]);
}
