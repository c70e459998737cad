import { capitalize } from 'es-toolkit';
import { formatMoney } from '../../../domain/money';
import type { Notice, NoticeKind } from '../../../domain/notices';
import type { Request, RequestKind } from '../../../domain/records/requests';
import { needGateway, refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { giftCardKind } from '../giftCards/kind';
import { donationKind } from '../giving/kind';
import { stockBuyKind, stockSellKind } from '../invest/kinds';
import { areaBalance } from '../ledger/balances';
import type { Kind } from './kind';

export const KINDS: Record<RequestKind, Kind> = {
  giftcard: giftCardKind,
  stock_buy: stockBuyKind,
  stock_sell: stockSellKind,
  donation: donationKind,
  save_withdraw: {
    transactionType: 'transfer',
    title: () => 'Moving money out of Save',
    wording: (amount, { toArea }) =>
      `to move ${amount} from Save to ${capitalize(toArea ?? '')}`,
  },
};

/** "Mia asks for a $25.00 Pixel Arcade gift card" */
export const describeRequest = (request: Request, childName: string) =>
  `${childName} asks ${KINDS[request.kind].wording(
    formatMoney(request.amountCents),
    request,
  )}`;

export const requestNotice = (kind: NoticeKind, request: Request): Notice => ({
  kind,
  childId: request.childId,
  subjectId: request.id,
  title: KINDS[request.kind].title(request.payload.name),
  amountCents: request.filledCents ?? request.amountCents,
});

/** Refuses a request that could not be carried out now. It writes nothing. */
export async function checkRequest(work: Work, request: Request) {
  const { childId, fromArea: area, amountCents } = request;
  const { provider, check } = KINDS[request.kind];
  if (provider) {
    needGateway(work.world, provider.name);
  }
  if (area) {
    const balanceCents = await areaBalance(work, childId, area);
    if (balanceCents < amountCents) {
      refuse('insufficientArea', { area, balanceCents }, 'amountCents');
    }
  }
  await check?.(work, request);
}
