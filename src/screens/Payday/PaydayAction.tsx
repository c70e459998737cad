import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  outcomeOfApproval,
  paydaySeen,
  waitsForParent,
} from '../../../domain/payday/state';
import { Paydays, type Payday } from '../../../domain/records/payday';
import { ErrorBanner } from '../../components/ErrorBanner';
import { MoneyButton } from '../../components/MoneyButton';
import { useFunds } from '../../hooks/useBalances';
import { useMoneyCall } from '../../hooks/useCall';
import { useToday } from '../../hooks/useClock';
import { useToast } from '../../hooks/useToast';
import { expectChange } from '../../store/expectChange';
import { RebuildButton } from './RebuildButton';
import { useShortfall } from './useShortfall';

interface Props {
  payday: Payday;
  /** Gets the payday as the approval will leave it. */
  onApprove?(approved: Payday): void;
}

/** The one thing that a payday needs next from a parent, if it needs anything. */
export function PaydayAction({ payday, onApprove }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const approval = useMoneyCall('approvePayday');
  const { totalCents, weekEnding } = payday;
  const balanceCents = useFunds().data?.balanceCents ?? totalCents;
  const shortCents = useShortfall(payday);
  const isDue = useToday() >= weekEnding;
  const label = t('payday.approve', { totalCents });

  async function approve() {
    const expected = outcomeOfApproval(payday, balanceCents, isDue);
    onApprove?.({ ...payday, ...expected });
    const outcome = await approval.run(paydaySeen(payday), {
      summary: label,
      expect: [expectChange(Paydays, payday, expected)],
    });
    approval.renew();
    if (outcome.ok && outcome.result.status === 'paid') {
      toast.show(t('payday.paid', { totalCents }));
    }
  }

  if (payday.status === 'cancelled') {
    return <RebuildButton payday={payday} label={t('payday.rebuild.again')} />;
  }
  const needsFunds = payday.heldReason === 'unfunded' && shortCents > 0;
  return (
    <>
      <ErrorBanner text={approval.error} />
      {needsFunds && !approval.checking ? (
        <MoneyButton
          icon="plus"
          label={t('payday.fundNow')}
          onPress={() =>
            navigation.navigate('Fund', { amountCents: shortCents })
          }
        />
      ) : (
        (waitsForParent(payday) || approval.checking) && (
          <MoneyButton
            tone="emerald"
            label={label}
            busy={approval.busy}
            checking={approval.checking}
            onPress={approve}
          />
        )
      )}
    </>
  );
}
