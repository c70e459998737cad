import * as z from 'zod';
import { MINUTE } from './days';
import { cause } from './refusal';

export interface CodeShape {
  alphabet: string;
  length: number;
}

const DIGITS = '0123456789';
/** No vowels, so no words, and nothing that is easily read as something else. */
const PLAIN_CHARACTERS = '34679CDFHJKMNPRTWX';

export const PIN: CodeShape = { alphabet: DIGITS, length: 4 };
/** Texted to a parent, or shown by a parent to pair a device. */
export const ONE_TIME_CODE: CodeShape = { alphabet: DIGITS, length: 6 };
export const FAMILY_CODE: CodeShape = { alphabet: PLAIN_CHARACTERS, length: 8 };
export const RECOVERY_CODE: CodeShape = {
  alphabet: PLAIN_CHARACTERS,
  length: 20,
};

export const ONE_TIME_CODE_MS = 10 * MINUTE;

/** A code without the case, spaces and dashes that people type it with. */
export const bareCode = (typed: string) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}\p{Pd}]/gu, '')
    .toUpperCase();

/** In groups that are easy to read out: "123 456", "CDF3 HJ47". */
export const spacedCode = (code: string) =>
  code.replace(code.length % 4 ? /.{3}\B/g : /.{4}\B/g, '$& ');

const codeField = ({ alphabet, length }: CodeShape, refusal: string) =>
  z
    .string()
    .overwrite(bareCode)
    .regex(
      new RegExp(`^[${alphabet}]{${length}}$`),
      cause(refusal, { length }),
    );

export const pinField = codeField(PIN, 'badDigits');
export const oneTimeCodeField = codeField(ONE_TIME_CODE, 'badDigits');
export const familyCodeField = codeField(FAMILY_CODE, 'badCode');
export const recoveryCodeField = codeField(RECOVERY_CODE, 'badCode');
