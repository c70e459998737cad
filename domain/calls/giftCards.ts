import * as z from 'zod';
import type { Brand } from '../catalogs';
import { idField } from '../fields';
import { defineCalls, MEMBERS, returns } from './define';
import {
  askingCall,
  itemField,
  LOOKUP_REFUSALS,
  requestAmountField,
} from './requests';

export const giftCardsCalls = defineCalls({
  listBrands: {
    roles: MEMBERS,
    input: z.strictObject({}),
    result: returns<Brand[]>(),
    refusals: LOOKUP_REFUSALS,
  },
  requestGiftCard: askingCall(
    { brandId: itemField, amountCents: requestAmountField },
    ['amountNotSold', 'tooManyGiftCards'],
  ),
  // It takes no operation id, because an operation's result is stored.
  revealGiftCode: {
    roles: MEMBERS,
    input: z.strictObject({ childId: idField, giftCardId: idField }),
    result: returns<{ code: string }>(),
    refusals: [],
  },
  markGiftCard: {
    roles: MEMBERS,
    input: z.strictObject({
      childId: idField,
      giftCardId: idField,
      used: z.boolean(),
    }),
    result: returns(),
    refusals: ['tooManyGiftCards'],
  },
});
