import type { Brand } from '../../../domain/catalogs';
import type { Cents } from '../../../domain/money';
import type { OrderGateway } from './orders';

export interface GiftCardOrder {
  brandId: string;
  amountCents: Cents;
}

export interface GiftCardReceipt {
  /** All that is needed to redeem it. `lookup` gives the same code again. */
  code: string;
}

export interface GiftCardsGateway
  extends OrderGateway<GiftCardOrder, GiftCardReceipt> {
  /** The brands that children may choose from: a thousand at most. */
  brands(): Promise<Brand[]>;
}
