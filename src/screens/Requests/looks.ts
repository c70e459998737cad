import { t } from 'i18next';
import type { Request, RequestKind } from '../../../domain/records/requests';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../theme/tones';

export const KIND_LOOKS: Record<RequestKind, { icon: IconName; tone: Tone }> = {
  giftcard: { icon: 'wallet-giftcard', tone: 'indigo' },
  stock_buy: { icon: 'chart-line', tone: 'emerald' },
  stock_sell: { icon: 'cash-refund', tone: 'cyan' },
  donation: { icon: 'hand-heart', tone: 'amber' },
  save_withdraw: { icon: 'piggy-bank', tone: 'emerald' },
};

export const requestTitle = ({ kind, payload, toArea }: Request) =>
  t(`spend.kinds.${payload.sellAll ? 'sellAll' : kind}`, {
    name: payload.name,
    area: toArea,
  });
