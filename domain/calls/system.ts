import * as z from 'zod';
import { operationIdField } from '../fields';
import { ANYONE, defineCalls, MEMBERS, returns } from './define';

export const systemCalls = defineCalls({
  ping: {
    roles: ANYONE,
    input: z.strictObject({}),
    result: returns(),
    refusals: [],
  },
  lookUpOperation: {
    roles: MEMBERS,
    input: z.strictObject({ id: operationIdField }),
    result: returns<{ done: boolean }>(),
    refusals: [],
  },
});
