/** The demo family's logins. A parent's code arrives in the console's Texts panel. */
export const DEMO_PARENTS = {
  owner: { displayName: 'Dana', phone: '+12025550110' },
  coParent: { displayName: 'Sam', phone: '+12025550111' },
};

export const DEMO_CHILDREN = {
  youngest: { displayName: 'Theo', age: 6, pin: '1111', allowanceCents: 300 },
  middle: { displayName: 'Maya', age: 10, pin: '2222', allowanceCents: 800 },
  eldest: { displayName: 'Jordan', age: 15, pin: '3333', allowanceCents: 1500 },
};

export type DemoPerson = keyof typeof DEMO_PARENTS | keyof typeof DEMO_CHILDREN;
