import * as z from 'zod';
import { familyCollection } from '../collections';

/** Written by the person whose id it has. Without one, notices are on. */
export const Preferences = familyCollection('preferences', 'self', {
  notices: z.boolean(),
});

/** Has its device's id. */
export const PushAddresses = familyCollection('pushAddresses', 'server', {
  address: z.string(),
});
