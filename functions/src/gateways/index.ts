import type { BrokerGateway } from './broker';
import type { CardsGateway } from './cards';
import type { GiftCardsGateway } from './giftCards';
import type { GivingGateway } from './giving';
import type { PaymentsGateway } from './payments';
import type { PushGateway } from './push';
import type { SmsGateway } from './sms';

/** A gateway that throws has an unknown outcome. A definite "no" is always a returned value. */
export interface Gateways {
  sms: SmsGateway;
  push: PushGateway;
  payments: PaymentsGateway;
  giftCards: GiftCardsGateway;
  broker: BrokerGateway;
  giving: GivingGateway;
  cards: CardsGateway;
}
