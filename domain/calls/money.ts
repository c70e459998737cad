import { defineCalls } from './define';

export const moneyCalls = defineCalls({});
