import * as z from 'zod';
import type { Charity } from '../catalogs';
import { defineCalls, MEMBERS, returns } from './define';
import {
  askingCall,
  itemField,
  LOOKUP_REFUSALS,
  requestAmountField,
} from './requests';

export const givingCalls = defineCalls({
  listCharities: {
    roles: MEMBERS,
    input: z.strictObject({}),
    result: returns<Charity[]>(),
    refusals: LOOKUP_REFUSALS,
  },
  requestDonation: askingCall(
    { charityId: itemField, amountCents: requestAmountField },
    [],
  ),
});
