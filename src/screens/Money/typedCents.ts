import { parseAmount } from '../../../domain/amounts';
import { ZERO } from '../../../domain/money';

/** What a form's amount comes to so far: zero while it cannot be read. */
export function typedCents(text: string) {
  const parsed = parseAmount(text);
  return parsed.ok ? parsed.cents : ZERO;
}
