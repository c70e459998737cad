import { createHmac } from 'node:crypto';
import type {
  ReadWebhook,
  WebhookRequest,
} from '../../functions/src/gateways/webhook';

/** Both ends of a stand-in vendor's webhook: an HMAC over the raw JSON body. */
export function webhookSigning<Event>(key: string) {
  const signatureOf = (rawBody: string) =>
    createHmac('sha256', key).update(rawBody).digest('hex');

  const sign = (event: Event): WebhookRequest => {
    const rawBody = JSON.stringify(event);
    const headers = {
      'content-type': 'application/json',
      'x-signature': signatureOf(rawBody),
    };
    return { url: '/', headers, rawBody };
  };

  const read: ReadWebhook<Event> = ({ headers, rawBody }) =>
    headers['x-signature'] === signatureOf(rawBody)
      ? JSON.parse(rawBody)
      : null;

  return { sign, read };
}
