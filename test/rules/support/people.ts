const person = (uid, role, deviceId, familyId = 'ours') => ({
  user_id: uid,
  role,
  deviceId,
  familyId,
});

/** Each one's token, as the rules see it. */
export const TOKENS = {
  'nobody signed in': undefined,
  'a stranger': { user_id: 'stranger' },
  "another family's parent": person('neighbour', 'parent', 'phone', 'theirs'),
  'the owner': person('owner', 'parent', 'phone'),
  'the co-parent': person('coparent', 'parent', 'phone2'),
  'the child': person('child', 'child', 'tablet'),
  'a sibling': person('sibling', 'child', 'tablet'),
  'the owner on a revoked phone': person('owner', 'parent', 'lost'),
  'the child on a tablet that no longer lists them': person(
    'child',
    'child',
    'handedDown',
  ),
  "the owner with another family's token": person(
    'owner',
    'parent',
    'phone',
    'theirs',
  ),
};

export const DEVICES = {
  'families/ours/devices/phone': { userIds: ['owner'] },
  'families/ours/devices/phone2': { userIds: ['coparent'] },
  'families/ours/devices/tablet': { userIds: ['child', 'sibling'] },
  'families/ours/devices/handedDown': { userIds: ['sibling'] },
  'families/theirs/devices/phone': { userIds: ['neighbour'] },
};
