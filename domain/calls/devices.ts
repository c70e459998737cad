import { defineCalls } from './define';

export const devicesCalls = defineCalls({});
