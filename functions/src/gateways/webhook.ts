/** A provider's call as it arrived. Signatures are made over the raw body, and by some over the URL. */
export interface WebhookRequest {
  /** The path and query below the function's own address. */
  url: string;
  headers: Record<string, string | string[] | undefined>;
  rawBody: string;
}

/** Checks the signature and translates the provider's format. Null means that the signature is bad. */
export type ReadWebhook<Event> = (request: WebhookRequest) => Event | null;
