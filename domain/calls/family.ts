import { defineCalls } from './define';

export const familyCalls = defineCalls({});
