import * as z from 'zod';
import { defineCalls, MEMBERS, returns } from './define';

export const noticesCalls = defineCalls({
  registerPush: {
    roles: MEMBERS,
    input: z.strictObject({ address: z.string().min(1).max(4096) }),
    result: returns(),
    refusals: [],
  },
});
