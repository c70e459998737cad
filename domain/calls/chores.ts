import { defineCalls } from './define';

export const choresCalls = defineCalls({});
