import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/money';
import { totalOf } from '../../../domain/payday/lines';
import { refundablePayments } from '../../../domain/queries/funding';
import { runningPaydays } from '../../../domain/queries/payday';
import { planWithdrawal } from '../../../domain/withdrawals';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';

interface Props {
  amountCents: number;
  balanceCents: number;
}

/** How an amount would reach the parent, and what it would do to payday. */
export function WithdrawalPlan({ amountCents, balanceCents }: Props) {
  const { t } = useTranslation();
  const payments = useLive(refundablePayments()).data;
  const totalCents = totalOf(useLive(runningPaydays()).data ?? []);
  if (!payments) {
    return null;
  }
  const { payoutCents } = planWithdrawal(amountCents, payments);
  return (
    <>
      <Card>
        {payoutCents < amountCents && (
          <DetailRow
            label={t('money.withdraw.refund')}
            value={formatMoney(amountCents - payoutCents)}
          />
        )}
        {payoutCents > 0 && (
          <>
            <DetailRow
              label={t('money.withdraw.payout')}
              value={formatMoney(payoutCents)}
            />
            <Text variant="caption" muted>
              {t('money.withdraw.payoutHint')}
            </Text>
          </>
        )}
      </Card>
      {balanceCents - amountCents < totalCents && (
        <Banner
          variant="warn"
          text={t('money.withdraw.heldPayday', { totalCents })}
        />
      )}
    </>
  );
}
