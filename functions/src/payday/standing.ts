import { formatMoney } from '../../../domain/money';
import { shortfallOf } from '../../../domain/payday/funding';
import { stateOf } from '../../../domain/payday/state';
import { unfundedPaydays } from '../../../domain/queries/payday';
import type { Payday } from '../../../domain/records/payday';
import { shortDay } from '../../../domain/texts/format';
import type { Reader } from '../core/reader';
import { familyFunds } from '../ledger/balances';

export const paydayName = ({ weekEnding, totalCents }: Payday) =>
  `The ${shortDay(weekEnding)} payday of ${formatMoney(totalCents)}`;

async function whatIsMissing(reader: Reader, payday: Payday) {
  const [unfunded, funds] = await Promise.all([
    reader.list(unfundedPaydays()),
    familyFunds(reader),
  ]);
  const shortCents = shortfallOf(payday, unfunded, funds);
  return shortCents > 0
    ? `the family balance is ${formatMoney(
        shortCents,
      )} short. Fund now in the app and it goes ahead.`
    : 'the family balance was short. It is enough now, so you can pay it in the app.';
}

/** Where a payday stands and what happens next, as a text says it. */
export async function standingOf(reader: Reader, payday: Payday) {
  const name = paydayName(payday);
  switch (stateOf(payday)) {
    case 'pending':
      return `${name} is waiting for approval.`;
    case 'approved':
      return `${name} is approved. It will be paid on Friday.`;
    case 'failed':
      return `${name} is approved. A fault on our side has delayed it, and we are trying again.`;
    case 'paid':
      return `${name} has been paid.`;
    case 'declined':
      return `${name} is on hold because ${payday.decidedBy?.name} said no. No money has moved. Only the app can release it.`;
    case 'unanswered':
      return `${name} was not approved by Friday night, so it is on hold. You can approve it in the app at any time.`;
    case 'unfunded':
      return `${name} is approved but on hold: ${await whatIsMissing(
        reader,
        payday,
      )}`;
    case 'cancelled':
      return `${name} was canceled. No money has moved.`;
  }
}
