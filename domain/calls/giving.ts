import { defineCalls } from './define';

export const givingCalls = defineCalls({});
