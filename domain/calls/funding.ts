import { defineCalls } from './define';

export const fundingCalls = defineCalls({});
