import { MAX_TOP_UP_CENTS, MIN_TOP_UP_CENTS } from '../../domain/calls/funding';
import { MAX_BONUS_CENTS } from '../../domain/calls/money';
import { newId } from '../../domain/ids';
import { cents, type AreaKind, type ByArea } from '../../domain/money';
import type { Bonus } from '../../domain/records/money';
import type { SignIn } from '../../domain/session';
import { areaBalances, familyFunds } from '../../functions/src/ledger/balances';
import { idOf } from '../standIns/payments/books';
import type { Driver } from './driver';

interface Household {
  familyId: string;
  owner: SignIn;
}

/** The fewest near-equal parts, none above `max`, that add up to `total`. */
function inParts(total: number, max: number) {
  const count = Math.ceil(total / max);
  return Array.from({ length: count }, (_, index) =>
    Math.floor((total + index) / count),
  );
}

/** Opens a checkout and leaves it unpaid. The stand-in's controls know it by `checkoutId`. */
export async function startTopUp(
  driver: Driver,
  { familyId, owner }: Household,
  amount: number,
) {
  const started = await driver.call(owner, 'fundFamily', {
    operationId: newId(),
    amountCents: cents(amount),
  });
  const tag = { familyId, recordId: started.topUpId };
  return { ...started, tag, checkoutId: idOf(tag) };
}

/** Adds 10.00 or more to the family balance, in as many paid checkouts as that takes. */
export async function fund(driver: Driver, family: Household, amount: number) {
  for (const part of inParts(amount, MAX_TOP_UP_CENTS)) {
    const { checkoutId } = await startTopUp(driver, family, part);
    await driver.controls.payments.finishCheckout(checkoutId, 'paid');
  }
}

export const payBonus = (
  driver: Driver,
  { owner }: Household,
  childId: string,
  amount: number,
  details: Partial<Pick<Bonus, 'mode' | 'message'>> = {},
) =>
  driver.call(owner, 'payBonus', {
    operationId: newId(),
    childId,
    amountCents: cents(amount),
    ...details,
  });

export const moveMoney = (
  driver: Driver,
  as: SignIn,
  childId: string,
  from: AreaKind,
  to: AreaKind,
  amount: number,
) =>
  driver.call(as, 'moveMoney', {
    operationId: newId(),
    childId,
    from,
    to,
    amountCents: cents(amount),
  });

export const cashOut = (
  driver: Driver,
  { owner }: Household,
  childId: string,
  { save = 0, share = 0, spend = 0 }: Partial<ByArea<number>>,
) =>
  driver.call(owner, 'cashOut', {
    operationId: newId(),
    childId,
    parts: { save: cents(save), share: cents(share), spend: cents(spend) },
  });

/** Sends part of the family balance back, and lets the processor answer. */
export async function withdraw(
  driver: Driver,
  { owner }: Household,
  amount: number,
) {
  const sent = await driver.call(owner, 'withdrawFunds', {
    operationId: newId(),
    amountCents: cents(amount),
  });
  await driver.settle();
  return sent;
}

/**
 * Puts new money, 0.50 or more in all, in a child's areas: a top-up, a bonus, then moves. Below
 * the smallest top-up, the change stays in the family balance.
 */
export async function giveMoney(
  driver: Driver,
  family: Household,
  childId: string,
  { save = 0, share = 0, spend = 0 }: Partial<ByArea<number>>,
) {
  const total = save + share + spend;
  await fund(driver, family, Math.max(total, MIN_TOP_UP_CENTS));
  for (const part of inParts(total, MAX_BONUS_CENTS)) {
    await payBonus(driver, family, childId, part);
  }
  if (save > 0) {
    await moveMoney(driver, family.owner, childId, 'spend', 'save', save);
  }
  if (share > 0) {
    await moveMoney(driver, family.owner, childId, 'spend', 'share', share);
  }
}

export const balancesOf = (
  driver: Driver,
  { familyId }: Household,
  childId: string,
) => areaBalances(driver.read(familyId), childId);

export const fundsOf = (driver: Driver, { familyId }: Household) =>
  familyFunds(driver.read(familyId));
