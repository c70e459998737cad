import type { Charity } from '../../../domain/catalogs';
import type { Cents } from '../../../domain/money';
import type { OrderGateway } from './orders';

export interface DonationOrder {
  charityId: string;
  amountCents: Cents;
}

export interface GivingGateway extends OrderGateway<DonationOrder, null> {
  /** The charities that children may choose from: a thousand at most. */
  charities(): Promise<Charity[]>;
}
