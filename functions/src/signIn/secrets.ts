import { randomBytes } from 'node:crypto';
import { customAlphabet } from 'nanoid';
import type { CodeShape } from '../../../domain/codes';

export const randomCode = ({ alphabet, length }: CodeShape) =>
  customAlphabet(alphabet, length)();

/** For a secret that only devices handle. */
export const randomSecret = () => randomBytes(32).toString('hex');
