import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { moveAmount } from '../../../domain/calls/money';
import { typedAmount } from '../../../domain/fields';
import { plainAmount } from '../../../domain/money';
import { moneyEvents } from '../../../domain/queries/activity';
import { AmountField } from '../../components/form/AmountField';
import { MoneyButton } from '../../components/MoneyButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { useFunds } from '../../hooks/useBalances';
import { useMoneyCall } from '../../hooks/useCall';
import { useLive } from '../../hooks/useLive';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useToast } from '../../hooks/useToast';
import { EventCard } from '../Activity/EventCard';
import { FundsHero } from './FundsHero';
import { typedCents } from './typedCents';
import { WithdrawalPlan } from './WithdrawalPlan';

const schema = z.object({ amountCents: typedAmount(moveAmount) });

const recentWithdrawals = moneyEvents({ childId: null, limit: 10 }, [
  'withdrawal',
]);

export default function WithdrawScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const balanceCents = useFunds().data?.balanceCents;
  const recent = useLive(recentWithdrawals).data ?? [];
  const call = useMoneyCall('withdrawFunds');
  const form = useSchemaForm(schema, { amountCents: '' });
  const amountCents = typedCents(form.watch('amountCents'));
  const fillEverything = () =>
    form.setValue('amountCents', plainAmount(balanceCents ?? 0), {
      shouldValidate: true,
    });

  const footer = (
    <MoneyButton
      busy={call.busy}
      checking={call.checking}
      error={form.error}
      label={t(`money.withdraw.send${amountCents ? '' : 'Blank'}`, {
        amountCents,
      })}
      disabledReason={
        balanceCents === 0 ? t('money.withdraw.nothing') : undefined
      }
      onPress={form.submit(
        values =>
          call.run(values, { summary: t('money.withdraw.summary', values) }),
        (_, values) => {
          call.renew();
          form.reset();
          toast.show(t('money.withdraw.done', values));
        },
      )}
    />
  );
  return (
    <Screen title={t('money.withdraw.title')} footer={footer}>
      <FundsHero
        hint={t('money.withdraw.about')}
        action={{ label: t('money.withdraw.all'), onPress: fillEverything }}
      />
      {balanceCents ? (
        <Stack>
          <AmountField
            control={form.control}
            name="amountCents"
            label={t('money.amount')}
            hint={t('money.withdraw.hint')}
          />
          {amountCents > 0 && amountCents <= balanceCents && !call.busy && (
            <WithdrawalPlan
              amountCents={amountCents}
              balanceCents={balanceCents}
            />
          )}
        </Stack>
      ) : null}
      {recent.length > 0 && (
        <Section
          title={t('money.withdraw.recent')}
          hint={
            recent.some(({ status }) => status === 'failed')
              ? t('money.withdraw.failedHint')
              : undefined
          }
        >
          <EventCard events={recent} />
        </Section>
      )}
    </Screen>
  );
}
