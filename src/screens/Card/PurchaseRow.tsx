import { useTranslation } from 'react-i18next';
import { standingOf } from '../../../domain/card/standing';
import type { CardPurchase } from '../../../domain/records/card';
import { Amount } from '../../components/Amount';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { describeCause } from '../../i18n/describeCause';

const LOOKS = {
  held: { tone: 'amber', icon: 'clock-outline' },
  paid: { tone: 'indigo', icon: 'shopping' },
  refunded: { tone: 'emerald', icon: 'cash-refund' },
  released: { tone: 'neutral', icon: 'undo-variant' },
  declined: { tone: 'red', icon: 'cancel' },
} as const;

export function PurchaseRow({ purchase }: { purchase: CardPurchase }) {
  const { t } = useTranslation();
  const when = useFormatInstant()(purchase.createdAt);
  const { merchant, familyCents } = purchase;
  const { status, askedCents, chargedCents, refundedCents, reason } =
    standingOf(purchase.events);
  const change = refundedCents - chargedCents;
  const notes = [
    status === 'released' && t('card.refusals.cardHoldReleased'),
    refundedCents > 0 &&
      change < 0 &&
      t('card.purchases.afterRefund', { refundedCents }),
    familyCents > 0 && t('card.purchases.familyPaid', { familyCents }),
  ].filter(Boolean);
  return (
    <ListRow
      {...LOOKS[status]}
      accessibilityLabel={merchant}
      title={merchant}
      description={t(`card.purchases.${status}`, { when })}
      trailing={
        change === 0 ? (
          <Amount cents={askedCents} voided />
        ) : (
          <Amount cents={change} signed />
        )
      }
    >
      {status === 'declined' && reason && (
        <Text variant="caption" tone="red">
          {describeCause({ code: reason })}
        </Text>
      )}
      {notes.length > 0 && <Text variant="caption">{notes.join(' ')}</Text>}
    </ListRow>
  );
}
