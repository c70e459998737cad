import { defineCalls } from './define';

export const cardCalls = defineCalls({});
