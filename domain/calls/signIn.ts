import { defineCalls } from './define';

export const signInCalls = defineCalls({});
