import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { centsField, instantField } from '../fields';

export const Requests = familyCollection('requests', 'child', {
  childId: z.string(),
  kind: z.enum([
    'giftcard',
    'stock_buy',
    'stock_sell',
    'donation',
    'save_withdraw',
  ]),
  amountCents: centsField,
  status: z.enum([
    'pending',
    'approved',
    'rejected',
    'fulfilled',
    'failed',
    'withdrawn',
  ]),
  createdAt: instantField,
});
export type Request = RecordOf<typeof Requests>;
