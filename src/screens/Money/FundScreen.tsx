import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import {
  MAX_TOP_UP_CENTS,
  MIN_TOP_UP_CENTS,
  topUpAmount,
} from '../../../domain/calls/funding';
import { typedAmount } from '../../../domain/fields';
import { newId } from '../../../domain/ids';
import { plainAmount } from '../../../domain/money';
import { AmountField } from '../../components/form/AmountField';
import { Icon } from '../../components/Icon';
import { MoneyButton } from '../../components/MoneyButton';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useCall } from '../../hooks/useCall';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { FundsHero } from './FundsHero';
import { PendingTopUps } from './PendingTopUps';
import { TopUpEffects } from './TopUpEffects';
import { TopUpProgress } from './TopUpProgress';
import { typedCents } from './typedCents';
import { useOpenCheckout } from './useOpenCheckout';

const schema = z.object({ amountCents: typedAmount(topUpAmount) });

export default function FundScreen({ route, navigation }: ScreenProps<'Fund'>) {
  const { t } = useTranslation();
  const openCheckout = useOpenCheckout();
  // Opening a checkout moves no money, so one that gets no answer is not worth chasing.
  const call = useCall('fundFamily');
  const [operationId, setOperationId] = useState(newId);
  const [followedId, follow] = useState<string>();
  const needed = route.params.amountCents;
  const form = useSchemaForm(schema, {
    amountCents: needed
      ? plainAmount(clamp(needed, MIN_TOP_UP_CENTS, MAX_TOP_UP_CENTS))
      : '',
  });
  const amountCents = typedCents(form.watch('amountCents'));

  if (followedId) {
    return (
      <TopUpProgress
        topUpId={followedId}
        onStartOver={() => follow(undefined)}
      />
    );
  }

  async function send(values: z.output<typeof schema>) {
    const outcome = await call.run({ ...values, operationId });
    if (outcome.ok || outcome.refused) {
      setOperationId(newId());
    }
    return outcome;
  }

  const footer = (
    <MoneyButton
      busy={call.busy}
      error={form.error}
      label={t(`money.fund.pay${amountCents ? '' : 'Blank'}`, { amountCents })}
      onPress={form.submit(send, ({ topUpId, checkoutUrl }) => {
        follow(topUpId);
        if (navigation.isFocused()) {
          openCheckout(checkoutUrl);
        }
      })}
    />
  );
  return (
    <Screen title={t('money.fund.title')} footer={footer}>
      <FundsHero
        hint={t('money.fund.about')}
        action={{
          label: t('money.withdraw.title'),
          onPress: () => navigation.navigate('Withdraw'),
        }}
      />
      <PendingTopUps exceptId={operationId} onOpen={follow} />
      <AmountField
        control={form.control}
        name="amountCents"
        label={t('money.amount')}
        hint={t('money.fund.range', {
          minCents: MIN_TOP_UP_CENTS,
          maxCents: MAX_TOP_UP_CENTS,
        })}
        quickPicks={[1000, 2500, 5000, 10_000]}
      />
      <TopUpEffects amountCents={amountCents} />
      <Row gap="sm" align="flex-start">
        <Icon name="lock" size={18} />
        <Text variant="caption" muted>
          {t('money.fund.how')}
        </Text>
      </Row>
    </Screen>
  );
}
