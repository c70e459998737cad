import { newId } from '../../domain/ids';
import { cents, type AreaKind } from '../../domain/money';
import { Requests } from '../../domain/records/requests';
import type { SignIn } from '../../domain/session';
import type { Driver } from './driver';

interface Asker {
  id: string;
  signIn: SignIn;
}

const asking = (child: Asker, amount: number) => ({
  operationId: newId(),
  childId: child.id,
  amountCents: cents(amount),
});

const idOf = async (asked: Promise<{ requestId: string }>) =>
  (await asked).requestId;

/** Like each act that asks, it gives the request's id. The default brand sells 1.00 to 500.00. */
export const askForGiftCard = (
  driver: Driver,
  child: Asker,
  amount: number,
  brandId = 'quillfern',
) =>
  idOf(
    driver.call(child.signIn, 'requestGiftCard', {
      ...asking(child, amount),
      brandId,
    }),
  );

/** The default stock starts at 40.00 a share. */
export const askForStock = (
  driver: Driver,
  child: Asker,
  amount: number,
  symbol = 'RKTL',
) =>
  idOf(
    driver.call(child.signIn, 'requestStock', {
      ...asking(child, amount),
      symbol,
    }),
  );

export const askToDonate = (
  driver: Driver,
  child: Asker,
  amount: number,
  charityId = 'whiskerwick',
) =>
  idOf(
    driver.call(child.signIn, 'requestDonation', {
      ...asking(child, amount),
      charityId,
    }),
  );

/** With no amount, it sells every share. A parent's sale needs no approval. */
export const sellStock = (
  driver: Driver,
  as: SignIn,
  childId: string,
  sale: { symbol?: string; area?: AreaKind; amount?: number } = {},
) =>
  idOf(
    driver.call(as, 'sellStock', {
      operationId: newId(),
      childId,
      symbol: sale.symbol ?? 'RKTL',
      area: sale.area ?? 'save',
      amountCents: sale.amount === undefined ? null : cents(sale.amount),
    }),
  );

export const withdrawRequest = (
  driver: Driver,
  child: Asker,
  requestId: string,
) => driver.call(child.signIn, 'withdrawRequest', { requestId });

/** Only the parent's answer: an order stays in the outbox. */
export const decideRequest = (
  driver: Driver,
  parent: SignIn,
  requestId: string,
  decision: 'approve' | 'reject',
  reason = '',
) =>
  driver.call(parent, 'approveRequest', {
    operationId: newId(),
    requestId,
    decision,
    reason,
  });

/** Approves, lets the provider answer, and gives the request as it then stands. */
export async function approveRequest(
  driver: Driver,
  parent: SignIn,
  requestId: string,
) {
  await decideRequest(driver, parent, requestId, 'approve');
  await driver.settle();
  return driver.read(parent.session.familyId).need(Requests, requestId);
}
