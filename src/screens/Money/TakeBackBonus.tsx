import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { planTakeBack, TAKE_BACK_DAYS } from '../../../domain/bonuses';
import { Bonuses, type Bonus } from '../../../domain/records/money';
import { Loaded } from '../../components/Loaded';
import { MoneyButton } from '../../components/MoneyButton';
import { Text } from '../../components/Text';
import { useAreas } from '../../hooks/useBalances';
import { useMoneyCall } from '../../hooks/useCall';
import { useNow } from '../../hooks/useClock';
import { useRecord } from '../../hooks/useLive';
import { useToast } from '../../hooks/useToast';
import { useWhileMounted } from '../../hooks/useWhileMounted';

function Offer({ bonus, onDone }: { bonus: Bonus; onDone(): void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const now = useNow();
  const areas = useAreas(bonus.childId);
  const close = useWhileMounted(onDone);
  const call = useMoneyCall('takeBackBonus');
  if (!areas.data) {
    return <Loaded live={areas} rows={1} />;
  }
  const balances = mapValues(areas.data, area => area.balanceCents);
  const { obstacle, amountCents } = planTakeBack(bonus, balances, now);
  if (obstacle) {
    return (
      <Text muted>
        {t(`money.refusals.${obstacle}`, { days: TAKE_BACK_DAYS })}
      </Text>
    );
  }

  async function takeBack() {
    const summary = t('money.takeBack.summary', {
      amountCents: bonus.amountCents,
    });
    const outcome = await call.run({ bonusId: bonus.id }, { summary });
    if (outcome.ok) {
      toast.show(t('money.takeBack.done', outcome.result));
      close();
    }
  }

  const paid = amountCents < bonus.amountCents ? 'partly' : 'paid';
  return (
    <>
      <Text muted>
        {t(`money.takeBack.${bonus.status === 'queued' ? 'queued' : paid}`, {
          amountCents,
        })}
      </Text>
      <MoneyButton
        variant="secondary"
        tone="red"
        busy={call.busy}
        checking={call.checking}
        error={call.error}
        label={t('money.takeBack.confirm', { amountCents })}
        onPress={takeBack}
      />
    </>
  );
}

/** For a sheet: the button that takes a bonus back, or why it cannot be. */
export function TakeBackBonus({
  bonusId,
  onDone,
}: {
  bonusId: string;
  onDone(): void;
}) {
  return (
    <Loaded live={useRecord(Bonuses, bonusId)} rows={1}>
      {bonus => bonus && <Offer bonus={bonus} onDone={onDone} />}
    </Loaded>
  );
}
