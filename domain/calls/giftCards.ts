import { defineCalls } from './define';

export const giftCardsCalls = defineCalls({});
