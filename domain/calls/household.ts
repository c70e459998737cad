import { defineCalls } from './define';

export const householdCalls = defineCalls({});
