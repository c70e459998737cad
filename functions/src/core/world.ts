import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Gateways } from '../gateways';

export interface Secrets {
  /** Keys the hashes of PINs, codes and phone numbers, which are too short to be safe without one. */
  hashKey: string;
  giftCodeKey: string;
}

/** Everything outside the backend, as an entry point hands it in. */
export interface World {
  db: Firestore;
  auth: Auth;
  now(): number;
  secrets: Secrets;
  gateways: Partial<Gateways>;
  /** The countries, such as "US", whose numbers may be sent a code or an invite. */
  phoneCountries: readonly string[];
  /** How many of a job's families or outbox entries one instance works on at once. */
  jobConcurrency: number;
  /** Tells the operator of a fault. Details are ids and amounts, never personal data. */
  report(event: string, details: Record<string, unknown>): void;
}
