import { cents, type Cents } from './money';

export type AmountFault =
  | 'amountEmpty'
  | 'amountNotNumber'
  | 'amountNegative'
  | 'amountTooPrecise'
  | 'amountAmbiguous'
  | 'amountTooLarge';

export type ParsedAmount =
  | { ok: true; cents: Cents }
  | { ok: false; reason: AmountFault };

const MAX_TEXT_LENGTH = 40;
const MAX_DOLLARS = 999_999_999;

/** Each captures the dollars, then the decimals. The first that fits decides. */
const NOTATIONS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/, // 1,000 and 1,000.50
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/, // 1 000,50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d*)$/, // 1.000,50
  /^(\d*)(?:[.,](\d*))?$/, // 5, 5.5, 0,75 and .50
];

/** One dollar or a thousand, depending on where the writer grew up. */
const DOTTED_THOUSAND = /^[1-9]\d{0,2}\.\d\d0$/;

const refused = (reason: AmountFault): ParsedAmount => ({ ok: false, reason });

/** Reads an amount as people type it. It never rounds and never guesses. */
export function parseAmount(text: string): ParsedAmount {
  const typed = text.trim();
  if (typed.length > MAX_TEXT_LENGTH) {
    return refused('amountTooLarge');
  }
  const figure = typed
    .normalize('NFKC')
    .replace(/^\$|\$$/, '')
    .trim();
  if (figure === '') {
    return refused('amountEmpty');
  }
  if (/^[-−–(].*\d/.test(figure)) {
    return refused('amountNegative');
  }
  if (!/\d/.test(figure) || /[^\d., ]/.test(figure)) {
    return refused('amountNotNumber');
  }
  const match = NOTATIONS.map(notation => notation.exec(figure)).find(Boolean);
  if (!match || DOTTED_THOUSAND.test(figure)) {
    return refused('amountAmbiguous');
  }
  const [, whole = '', decimals = ''] = match;
  if (decimals.length > 2) {
    return refused('amountTooPrecise');
  }
  const dollars = Number(whole.replace(/\D/g, ''));
  return dollars > MAX_DOLLARS
    ? refused('amountTooLarge')
    : {
        ok: true,
        cents: cents(dollars * 100 + Number(decimals.padEnd(2, '0'))),
      };
}
