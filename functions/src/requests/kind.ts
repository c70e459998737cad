import type { Cents } from '../../../domain/money';
import type { Transaction } from '../../../domain/records/ledger';
import type { Request } from '../../../domain/records/requests';
import type { Work } from '../core/work';
import type { Gateways } from '../gateways';
import type { OrderGateway } from '../gateways/orders';

/** Each is the name of a gateway, and of its account in the ledger. */
export type ProviderName = 'giftCards' | 'broker' | 'giving';

type Parts<Name extends ProviderName> = Gateways[Name] extends OrderGateway<
  infer Order,
  infer Receipt
>
  ? { order: Order; receipt: Receipt }
  : never;

export interface Provider<Order = unknown, Receipt = unknown> {
  name: ProviderName;
  order(request: Request, familyId: string): Order;
  /** Records what the child got, and gives what the order came to. */
  receive(
    work: Work,
    request: Request,
    receipt: Receipt,
    reference: string,
  ): Promise<{ filledCents: Cents; filledInPart?: boolean }>;
}

/** Types an order and its receipt by the gateway that they go through. */
export const through = <Name extends ProviderName>(
  name: Name,
  steps: Omit<Provider<Parts<Name>['order'], Parts<Name>['receipt']>, 'name'>,
): Provider => ({ name, ...steps });

/** All that sets one kind of request apart. The rest of the pipeline is shared. */
export interface Kind {
  transactionType: Transaction['type'];
  /** Names it in a notice. */
  title(name: string): string;
  /** Follows "asks" in a text message. `amount` is already formatted. */
  wording(amount: string, request: Request): string;
  /** Refuses what cannot go ahead, when it is asked for and again when it is approved. */
  check?(work: Work, request: Request): Promise<void>;
  /** Without one, the money stays in the family and approval is the last step. */
  provider?: Provider;
}
