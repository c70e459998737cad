/** Deployed each under its own name. */
export const STANDALONE_CALLS: readonly string[] = [
  'moveMoney',
  'payBonus',
  'approveRequest',
  'approvePayday',
  'fundFamily',
  'freezeCard',
];

/** Every other call shares this function, so that a rarely used one finds an instance warm. */
export const SHARED_FUNCTION = 'app';

export const callPath = (name: string) =>
  STANDALONE_CALLS.includes(name) ? name : `${SHARED_FUNCTION}/${name}`;
