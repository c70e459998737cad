import { defineCalls } from './define';

export const paydayCalls = defineCalls({});
