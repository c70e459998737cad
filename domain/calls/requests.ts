import { defineCalls } from './define';

export const requestsCalls = defineCalls({});
