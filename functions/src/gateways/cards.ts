import type { Address } from '../../../domain/card/address';
import type { Cents } from '../../../domain/money';
import type { ReadWebhook } from './webhook';

/** The issuer keeps this as a card's metadata and echoes it, so a webhook needs no look-up. */
export interface CardTag {
  familyId: string;
  childId: string;
  cardId: string;
}

export interface CardOrder {
  /** Its `cardId` is the order's idempotency key. */
  tag: CardTag;
  /** The parent, who is the cardholder of record. The phone number is E.164. */
  holder: { id: string; name: string; phone: string };
  /** The child's name. */
  nameOnCard: string;
  address: Address;
}

export interface IssuedCard {
  processorCardId: string;
  last4: string;
}

export type IssuerStatus = 'inactive' | 'active' | 'closed';

/** A shop asks for money. The issuer waits two seconds for the answer. */
export interface Authorization {
  tag: CardTag;
  /** The issuer's id, which every later event of the purchase shares. */
  purchaseId: string;
  merchant: string;
  /** Never negative. */
  amountCents: Cents;
}

export type IssuerReason =
  | 'cardFrozen'
  | 'cardNotActive'
  | 'cardClosed'
  | 'cardWrongDetails'
  | 'cardSuspectedFraud'
  | 'cardShopBlocked'
  | 'cardNoAnswer'
  | 'cardIssuerDeclined';

/**
 * `amountCents` is this event's own, not a running total. A forced capture is a capture that no
 * approval came before, and a refund need not name a purchase that we know.
 */
export type CardEvent = Authorization & {
  /** Names the capture, refund or other fact, so every delivery of it has the same one. */
  id: string;
} & (
    | { kind: 'capture' | 'reversal' | 'expiry' | 'refund' }
    | { kind: 'decline'; reason: IssuerReason }
  );

export interface CardsGateway {
  /** A new card is inactive. Null means that the issuer will not make it. */
  issue(order: CardOrder): Promise<IssuedCard | null>;
  /** The card that an earlier `issue` made, if it made one. */
  lookup(cardId: string): Promise<IssuedCard | null>;
  /** Safe to repeat. A closed card stays closed. */
  setStatus(processorCardId: string, status: IssuerStatus): Promise<void>;
  readAuthorization: ReadWebhook<Authorization>;
  /** The body of our response to an authorization, in the issuer's format. */
  writeAnswer(approved: boolean): unknown;
  readEvent: ReadWebhook<CardEvent>;
}
