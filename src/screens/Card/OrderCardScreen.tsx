import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { dailyLimitField, mailingFields } from '../../../domain/calls/card';
import { typedAmount } from '../../../domain/fields';
import { plainAmount } from '../../../domain/money';
import { Banner } from '../../components/Banner';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/TextField';
import { MoneyButton } from '../../components/MoneyButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useMoneyCall } from '../../hooks/useCall';
import { useChildName } from '../../hooks/useFamily';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { DailyLimitField } from './DailyLimitField';

const USUAL_LIMIT_CENTS = 2000;

const schema = z.object({
  dailyLimitCents: typedAmount(dailyLimitField),
  ...mailingFields,
});

const MAILING = [
  { name: 'holderName', icon: 'account', autoComplete: 'name' },
  { name: 'street', icon: 'home', autoComplete: 'address-line1' },
  { name: 'unit', icon: 'door', autoComplete: 'address-line2' },
  { name: 'city', icon: 'city', textContentType: 'addressCity' },
  { name: 'state', icon: 'map', textContentType: 'addressState' },
  {
    name: 'zip',
    icon: 'mailbox',
    autoComplete: 'postal-code',
    inputMode: 'numeric',
  },
] as const;

export default function OrderCardScreen({ route }: ScreenProps<'OrderCard'>) {
  const { t } = useTranslation();
  const { childId, replaces } = route.params;
  const name = useChildName(childId);
  const job = replaces ? 'replace' : 'order';
  const finish = useFinish();
  const order = useMoneyCall('orderCard');
  const { control, submit, error } = useSchemaForm(schema, {
    ...Object.fromEntries(MAILING.map(field => [field.name, ''])),
    dailyLimitCents: plainAmount(
      replaces?.dailyLimitCents ?? USUAL_LIMIT_CENTS,
    ),
  });
  const send = (values: z.output<typeof schema>) =>
    order.run(
      { ...values, childId, replacesId: replaces?.id ?? null },
      { summary: t('card.order.summary', { name }) },
    );
  const footer = (
    <MoneyButton
      label={t(`card.${job}.confirm`)}
      busy={order.busy}
      checking={order.checking}
      error={error}
      onPress={submit(send, () => finish())}
    />
  );
  return (
    <Screen title={t(`card.${job}.title`)} footer={footer}>
      <Banner
        variant={replaces ? 'warn' : 'info'}
        text={t(`card.${job}.text`, { name })}
      />
      <DailyLimitField control={control} name="dailyLimitCents" />
      <Section title={t('card.mailing.title')} hint={t('card.mailing.hint')}>
        {MAILING.map(field => (
          <TextField
            key={field.name}
            {...field}
            control={control}
            label={t(`card.mailing.${field.name}`)}
            autoCapitalize="words"
          />
        ))}
      </Section>
      <DiscardGuard control={control} />
    </Screen>
  );
}
