import { customAlphabet } from 'nanoid/non-secure';

/** For records and operations. An id is unique, but it is not a secret. */
export const newId: () => string = customAlphabet(
  '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz',
  20,
);
