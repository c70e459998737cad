import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import * as z from 'zod';
import { cause } from './refusal';

const HOME_COUNTRY = 'US';
const MAX_TYPED_LENGTH = 60;

/** A number copied from a contact card brings invisible marks and unusual spaces along. */
const parse = (text: string) =>
  parsePhoneNumberFromString(
    text
      .normalize('NFKC')
      .replace(/[\s\p{Cf}]/gu, '')
      .replace(/^00/, '+'),
    HOME_COUNTRY,
  );

/** A number however it is typed, turned into E.164. */
export const phoneField = z
  .string()
  .max(MAX_TYPED_LENGTH, cause('badPhone'))
  .transform((text, context): string => {
    const parsed = parse(text);
    if (parsed?.isValid()) {
      return parsed.number;
    }
    context.addIssue(cause('badPhone'));
    return z.NEVER;
  });

/** Such as "US". Canada and much of the Caribbean share +1, so the prefix does not tell. */
export const countryOf = (phone: string): string => parse(phone)?.country ?? '';

/** "(212) 555-0100", or "+44 7400 123456" for a number abroad. */
export function formatPhone(phone: string): string {
  const parsed = parse(phone);
  const style = parsed?.country === HOME_COUNTRY ? 'NATIONAL' : 'INTERNATIONAL';
  return parsed?.format(style) ?? phone;
}
