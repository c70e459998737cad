import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { bonusParts } from '../../../domain/bonuses';
import {
  bonusAmount,
  MAX_BONUS_CENTS,
  messageField,
  MIN_BONUS_CENTS,
} from '../../../domain/calls/money';
import { typedAmount } from '../../../domain/fields';
import { NO_FUNDS } from '../../../domain/records/ledger';
import { BONUS_MODES } from '../../../domain/records/money';
import { ForChild, type ChildFormProps } from '../../components/ForChild';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/TextField';
import { MoneyButton } from '../../components/MoneyButton';
import { Screen } from '../../components/Screen';
import { useAreas, useFunds } from '../../hooks/useBalances';
import { useMoneyCall } from '../../hooks/useCall';
import { useFamily } from '../../hooks/useFamily';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { expectAreas } from './expectAreas';
import { RecentBonuses } from './RecentBonuses';
import { ShortFunds } from './ShortFunds';
import { typedCents } from './typedCents';

const schema = z.object({
  amountCents: typedAmount(bonusAmount),
  message: messageField,
  mode: z.enum(BONUS_MODES),
});

function BonusForm({ child, picker }: ChildFormProps) {
  const { t } = useTranslation();
  const finish = useFinish();
  const { nextBuild } = useFamily();
  const funds = useFunds().data;
  const areas = useAreas(child.id).data;
  const call = useMoneyCall('payBonus');
  const { control, watch, submit, error, formState } = useSchemaForm(schema, {
    amountCents: '',
    message: '',
    mode: 'spend',
  });
  const mode = watch('mode');
  const queued = mode === 'payday';
  const amountCents = typedCents(watch('amountCents'));
  const parts = bonusParts(amountCents, mode, child);
  const words = { name: child.displayName, amountCents };
  // Once it is sent, the balance may already have the bonus taken off.
  const { isSubmitting, isSubmitSuccessful } = formState;
  const toCover = !queued && !isSubmitting && !isSubmitSuccessful;

  const send = (values: z.output<typeof schema>) =>
    call.run(
      { ...values, childId: child.id },
      {
        summary: t('money.bonus.summary', words),
        expect: areas && expectAreas(areas, queued ? {} : parts),
      },
    );
  const footer = (
    <MoneyButton
      busy={call.busy}
      checking={call.checking}
      error={error}
      label={
        amountCents
          ? t(queued ? 'money.bonus.queue' : 'money.bonus.pay', words)
          : t('money.bonus.payBlank')
      }
      onPress={submit(send, () =>
        finish(t(queued ? 'money.bonus.queued' : 'money.bonus.paid', words)),
      )}
    />
  );
  return (
    <Screen title={t('money.bonus.titleFor', words)} footer={footer}>
      {picker}
      <AmountField
        control={control}
        name="amountCents"
        label={t('money.amount')}
        hint={t('money.bonus.range', {
          minCents: MIN_BONUS_CENTS,
          maxCents: MAX_BONUS_CENTS,
          balanceCents: (funds ?? NO_FUNDS).balanceCents,
        })}
        quickPicks={[100, 200, 500, 1000]}
      />
      {funds && toCover && amountCents <= MAX_BONUS_CENTS && (
        <ShortFunds funds={funds} needCents={amountCents} />
      )}
      <TextField
        control={control}
        name="message"
        icon="message-text-outline"
        label={t('money.bonus.message')}
        hint={t('money.bonus.messageHint', words)}
      />
      <ChoiceField
        control={control}
        name="mode"
        label={t('money.bonus.mode')}
        options={BONUS_MODES.map(value => ({
          value,
          label: t(`money.bonus.modes.${value}`),
        }))}
        hint={t(`money.bonus.modeHints.${mode}`, {
          ...parts,
          payday: child.firstPayday > nextBuild ? child.firstPayday : nextBuild,
        })}
      />
      <RecentBonuses childId={child.id} />
      <DiscardGuard control={control} />
    </Screen>
  );
}

export default function BonusScreen({ route }: ScreenProps<'Bonus'>) {
  const { t } = useTranslation();
  return (
    <ForChild
      title={t('money.bonus.title')}
      childId={route.params.childId}
      Form={BonusForm}
    />
  );
}
