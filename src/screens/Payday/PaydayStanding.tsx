import { useTranslation } from 'react-i18next';
import { stateOf, type PaydayState } from '../../../domain/payday/state';
import type { Payday } from '../../../domain/records/payday';
import { Banner } from '../../components/Banner';
import { useShortfall } from './useShortfall';

const VARIANTS = {
  pending: 'info',
  approved: 'success',
  paid: 'success',
  failed: 'warn',
  declined: 'warn',
  unanswered: 'warn',
  unfunded: 'warn',
  cancelled: 'info',
} as const satisfies Record<PaydayState, string>;

/** Where a payday stands, and what happens next. */
export function PaydayStanding({ payday }: { payday: Payday }) {
  const { t } = useTranslation();
  const state = stateOf(payday);
  const shortCents = useShortfall(payday);
  const wording = state === 'unfunded' && shortCents === 0 ? 'funded' : state;
  const { decidedBy, reason } = payday;
  const text = t(`payday.standing.${wording}.text`, {
    shortCents,
    name: decidedBy?.name,
  });
  return (
    <Banner
      variant={VARIANTS[state]}
      title={t(`payday.standing.${wording}.title`)}
      text={
        state === 'declined' && reason
          ? t('payday.standing.withReason', { text, reason })
          : text
      }
    />
  );
}
