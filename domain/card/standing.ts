import { cents, sumCents, type Cents } from '../money';
import type {
  CardPurchase,
  DeclineReason,
  PurchaseEvent,
} from '../records/card';

export interface Standing {
  status: CardPurchase['status'];
  /** What the shop first asked for. */
  askedCents: Cents;
  /** Held or captured. It counts toward the daily limit, even after a refund. */
  chargedCents: Cents;
  refundedCents: Cents;
  reason: DeclineReason | null;
}

type Kind = PurchaseEvent['kind'];

const ofKind = (events: readonly PurchaseEvent[], ...kinds: Kind[]) =>
  events.filter(({ kind }) => kinds.includes(kind));

export const ourAnswer = (events: readonly PurchaseEvent[]) =>
  ofKind(events, 'hold', 'refusal')[0];

/** The issuer has captured, expired or declined the purchase, so nothing is held for it. */
export const isPastHolding = (events: readonly PurchaseEvent[]) =>
  ofKind(events, 'capture', 'expiry', 'decline').length > 0;

/** What should stand for a purchase. It depends on which events there are, never on their order. */
export function standingOf(events: readonly PurchaseEvent[]): Standing {
  const total = (kind: Kind) =>
    sumCents(ofKind(events, kind).map(event => event.amountCents));
  const answer = ourAnswer(events);
  const [decline] = ofKind(events, 'decline');
  const reason = answer?.reason ?? decline?.reason ?? null;
  const held = isPastHolding(events)
    ? 0
    : Math.max(0, total('hold') - total('reversal'));
  const chargedCents = cents(held + total('capture'));
  const refundedCents = total('refund');

  function status(): Standing['status'] {
    if (held > 0) {
      return 'held';
    }
    if (chargedCents > refundedCents) {
      return 'paid';
    }
    if (refundedCents > 0) {
      return 'refunded';
    }
    return reason ? 'declined' : 'released';
  }

  return {
    status: status(),
    askedCents: (answer ?? decline)?.amountCents ?? chargedCents,
    chargedCents,
    refundedCents,
    reason,
  };
}
