import type { Firestore } from 'firebase-admin/firestore';
import type { WebhookResponse } from '../../functions/src/core/feature';
import type { WebhookRequest } from '../../functions/src/gateways/webhook';

/** What a stand-in is given. Each emulated function has its own process, so state goes in `db`. */
export interface Outside {
  db: Firestore;
  now(): number;
  /** Where the functions are served. A page is at `<baseUrl>/devConsole/pages/<name>`. */
  baseUrl: string;
  deliver(webhook: string, request: WebhookRequest): Promise<WebhookResponse>;
}

/** A page that a vendor would host. It gives HTML. */
export type Page = (request: {
  method: string;
  /** The query and the posted form together. */
  params: Record<string, string>;
}) => Promise<string>;
