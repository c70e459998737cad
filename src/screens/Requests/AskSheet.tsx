import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { CallInput } from '../../../domain/calls';
import {
  MAX_REQUEST_CENTS,
  MIN_REQUEST_CENTS,
} from '../../../domain/calls/requests';
import { sellsAmount, type Amounts } from '../../../domain/catalogs';
import { amountField, centsField, typedAmount } from '../../../domain/fields';
import {
  cents,
  formatMoney,
  plainAmount,
  type Cents,
} from '../../../domain/money';
import { cause } from '../../../domain/refusal';
import { ErrorBanner } from '../../components/ErrorBanner';
import { AmountField } from '../../components/form/AmountField';
import { ChoiceField } from '../../components/form/ChoiceField';
import { Text } from '../../components/Text';
import { useMoneyCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSession } from '../../hooks/useSession';
import type { OperationName } from '../../store/send';
import { RequestSheet } from './RequestSheet';
import type { Means } from './useAreaMeans';

interface Props<N extends OperationName> {
  title: string;
  intro?: string;
  amounts?: Amounts;
  means: Means | undefined;
  /** The button's words, once there is an amount. */
  label(amountCents: Cents): string;
  /** What that amount would get. */
  explain?(amountCents: Cents): string;
  call: N;
  input(amountCents: Cents): Omit<CallInput<N>, 'operationId'>;
  onClose(): void;
}

const ANY_AMOUNT = { minCents: MIN_REQUEST_CENTS, maxCents: MAX_REQUEST_CENTS };
const ROUND_AMOUNTS = [100, 200, 500, 1000, 2000, 5000, 10_000].map(cents);
const QUICK_PICKS = 4;

function schemaFor(amounts: Amounts, means: Means | undefined) {
  const amount =
    'fixedCents' in amounts
      ? z.string().min(1, cause('pickAmount')).pipe(typedAmount(centsField))
      : typedAmount(amountField(amounts.minCents, amounts.maxCents));
  return z.object({
    amountCents: amount.refine(
      asked => asked <= (means?.cents ?? asked),
      means?.beyond,
    ),
  });
}

/** Takes an amount, and sends any kind of request for it. */
export function AskSheet<N extends OperationName>({
  intro,
  amounts = ANY_AMOUNT,
  means,
  label,
  explain,
  call,
  input,
  ...sheet
}: Props<N>) {
  const { t } = useTranslation();
  const { role } = useSession();
  const asking = useMoneyCall(call);
  const [sent, setSent] = useState(false);
  const schema = schemaFor(amounts, means);
  const { control, watch, submit, error } = useSchemaForm(schema, {
    amountCents: '',
  });
  const amount = schema.safeParse(watch()).data?.amountCents;
  const field = {
    control,
    name: 'amountCents',
    label: t('spend.ask.amount'),
    hint: means?.hint,
  } as const;
  const send = {
    label: amount ? label(amount) : t(`spend.ask.plain.${role}`),
    busy: asking.busy,
    checking: asking.checking,
    onPress: submit(
      ({ amountCents }) =>
        asking.run(input(amountCents), {
          summary: t('spend.ask.summary', { title: sheet.title, amountCents }),
        }),
      () => setSent(true),
    ),
  };
  return (
    <RequestSheet {...sheet} send={send} sent={sent}>
      {intro ? <Text muted>{intro}</Text> : null}
      {'fixedCents' in amounts ? (
        <ChoiceField
          {...field}
          options={amounts.fixedCents.map(one => ({
            value: plainAmount(one),
            label: formatMoney(one),
          }))}
        />
      ) : (
        <AmountField
          {...field}
          quickPicks={ROUND_AMOUNTS.filter(
            one => sellsAmount({ amounts }, one) && one <= (means?.cents ?? 0),
          ).slice(0, QUICK_PICKS)}
        />
      )}
      {amount && explain ? (
        <Text variant="small" muted>
          {explain(amount)}
        </Text>
      ) : null}
      <ErrorBanner text={error} />
    </RequestSheet>
  );
}
