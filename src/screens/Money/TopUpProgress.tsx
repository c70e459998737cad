import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TopUps, type TopUp } from '../../../domain/records/funding';
import { NO_FUNDS } from '../../../domain/records/ledger';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { MoneyButton } from '../../components/MoneyButton';
import { Screen } from '../../components/Screen';
import { useFunds } from '../../hooks/useBalances';
import { useCall } from '../../hooks/useCall';
import { useRecord } from '../../hooks/useLive';
import { useOpenCheckout } from './useOpenCheckout';

const LOOKS = {
  pending: { icon: 'timer-sand', tone: 'amber' },
  paid: { icon: 'check-bold', tone: 'emerald' },
  failed: { icon: 'credit-card-off', tone: 'red' },
  closed: { icon: 'close', tone: 'neutral' },
} as const;

function WhilePending({ topUp: { id, checkoutUrl } }: { topUp: TopUp }) {
  const { t } = useTranslation();
  const openCheckout = useOpenCheckout();
  const cancel = useCall('cancelTopUp');
  return (
    <>
      {checkoutUrl && (
        <Button
          icon="open-in-new"
          label={t('money.topUp.open')}
          onPress={() => openCheckout(checkoutUrl)}
        />
      )}
      <MoneyButton
        variant="quiet"
        busy={cancel.busy}
        error={cancel.error}
        label={t('money.topUp.cancel')}
        onPress={() => cancel.run({ topUpId: id })}
      />
    </>
  );
}

interface Props {
  topUpId: string;
  onStartOver(): void;
}

/** Follows the server's record, so only the processor's confirmation can show a top-up as paid. */
export function TopUpProgress({ topUpId, onStartOver }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { balanceCents } = useFunds().data ?? NO_FUNDS;
  const live = useRecord(TopUps, topUpId);
  if (!live.data) {
    return (
      <Screen title={t('money.fund.title')}>
        <Loaded live={live} rows={1} />
      </Screen>
    );
  }
  const { status, amountCents, repaidCents, releasedPaydays } = live.data;
  const startOver = <Button label={t('common.retry')} onPress={onStartOver} />;
  const footer = {
    pending: <WhilePending topUp={live.data} />,
    paid: <Button label={t('common.done')} onPress={navigation.goBack} />,
    failed: startOver,
    closed: startOver,
  }[status];
  return (
    <Screen title={t('money.fund.title')} footer={footer}>
      <EmptyState
        announced
        {...LOOKS[status]}
        title={t(`money.topUp.${status}.title`, { amountCents })}
        hint={t(`money.topUp.${status}.hint`, { balanceCents })}
      >
        {repaidCents > 0 && (
          <Banner text={t('activity.repaid', { owedCents: repaidCents })} />
        )}
        {releasedPaydays.map(weekEnding => (
          <Banner
            key={weekEnding}
            variant="success"
            text={t('money.topUp.released', { weekEnding })}
          />
        ))}
      </EmptyState>
    </Screen>
  );
}
