/** `succeeded` and `rejected` are final. `rejected` promises that the provider took no money. */
export type OrderAnswer<Receipt> =
  | {
      status: 'pending';
      /** Set if nothing can happen sooner, as when the market is closed. */
      waitsUntil?: number;
    }
  | { status: 'succeeded'; reference: string; receipt: Receipt }
  | { status: 'rejected' };

/** A provider that takes orders. `key` is ours: one key never makes two orders. */
export interface OrderGateway<Order, Receipt> {
  /** For a key that it has seen, it answers for the first order or throws. It never says `rejected` for that reason. */
  submit(key: string, order: Order): Promise<OrderAnswer<Receipt>>;
  /** Null means that the provider has never had this key. */
  lookup(key: string): Promise<OrderAnswer<Receipt> | null>;
}
