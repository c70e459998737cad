import { defineCalls } from './define';

export const investCalls = defineCalls({});
