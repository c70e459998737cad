import type { Firestore } from 'firebase-admin/firestore';
import type {
  Dispute,
  PaymentTag,
  TakenPayment,
  TransferStatus,
} from '../../../functions/src/gateways/payments';

interface Entry {
  id: string;
  tag: PaymentTag;
  amountCents: number;
  at: number;
}

/** Once it is paid, its id is also the payment's. */
export interface Checkout extends Entry {
  status: 'open' | 'paid' | 'failed' | 'closed';
  returnUrl: string;
  dispute: Dispute | null;
}

export interface Transfer extends Entry {
  status: TransferStatus;
  /** Null for a payout. */
  paymentId: string | null;
}

export const idOf = ({ familyId, recordId }: PaymentTag) =>
  `${familyId}.${recordId}`;

export const paymentOf = ({ id, amountCents }: Checkout): TakenPayment => ({
  paymentId: id,
  amountCents,
});

/** One of the processor's own tables. */
export function book<T extends Entry>(db: Firestore, name: string) {
  const entries = db.collection(`standIns/payments/${name}`);
  return {
    find: async (id: string) =>
      (await entries.doc(id).get()).data() as T | undefined,

    /** Newest first: all of one family's, or the latest of everybody's. */
    async list(familyId?: string) {
      const { docs } = await (familyId
        ? entries.where('tag.familyId', '==', familyId)
        : entries.limit(20)
      )
        .orderBy('at', 'desc')
        .get();
      return docs.map(doc => doc.data() as T);
    },

    /** Stores what `next` makes of an entry, with nothing else coming between. */
    change: <Next extends T | undefined>(
      id: string,
      next: (entry: T | undefined) => Next,
    ) =>
      db.runTransaction(async transaction => {
        const stored = await transaction.get(entries.doc(id));
        const entry = next(stored.data() as T | undefined);
        if (entry) {
          transaction.set(stored.ref, entry);
        }
        return entry;
      }),
  };
}
