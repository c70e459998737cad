import type { ReadWebhook } from './webhook';

export interface OutgoingText {
  /** The same at every try of one text, so that a retry does not send it twice. */
  key: string;
  /** E.164. */
  to: string;
  body: string;
}

/** Carriers block a number that has texted STOP, until it texts START. */
export type SendOutcome = 'sent' | 'optedOut' | 'undeliverable';

/** It does not say which text it answers. */
export interface IncomingText {
  /** The provider's own id, which a repeated delivery shares. */
  id: string;
  /** E.164. */
  from: string;
  body: string;
}

export interface SmsGateway {
  send(text: OutgoingText): Promise<SendOutcome>;
  readReply: ReadWebhook<IncomingText>;
}
