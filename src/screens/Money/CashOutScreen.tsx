import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { areaPart, messageField } from '../../../domain/calls/money';
import { typedAmount } from '../../../domain/fields';
import { AREA_KINDS, plainAmount, sumCents } from '../../../domain/money';
import type { Area } from '../../../domain/records/ledger';
import { Balances } from '../../components/Balances';
import { ForChild, type ChildFormProps } from '../../components/ForChild';
import { AmountField } from '../../components/form/AmountField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { TextField } from '../../components/form/TextField';
import { MoneyButton } from '../../components/MoneyButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAreas } from '../../hooks/useBalances';
import { useMoneyCall } from '../../hooks/useCall';
import { useFinish } from '../../hooks/useFinish';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { ScreenProps } from '../../navigation/types';
import { areaLooks } from '../../theme/areas';
import { coveredBy } from './coveredBy';
import { expectAreas } from './expectAreas';
import { typedCents } from './typedCents';

/** An area that is left blank gives nothing. */
const partOf = (area: Area | undefined) =>
  z
    .string()
    .transform(text => text.trim() || '0')
    .pipe(typedAmount(coveredBy(area, areaPart)));

function CashOutForm({ title, child, picker }: ChildFormProps) {
  const { t } = useTranslation();
  const finish = useFinish();
  const areas = useAreas(child.id).data;
  const call = useMoneyCall('cashOut');
  const schema = z.object({
    save: partOf(areas?.save),
    share: partOf(areas?.share),
    spend: partOf(areas?.spend),
    note: messageField,
  });
  const form = useSchemaForm(schema, {
    save: '',
    share: '',
    spend: '',
    note: '',
  });
  const amountCents = sumCents(form.watch(AREA_KINDS).map(typedCents));
  const words = { name: child.displayName, amountCents };
  const holding = Object.values(areas ?? {}).filter(
    area => area.balanceCents > 0,
  );

  function fillEverything() {
    for (const kind of AREA_KINDS) {
      form.setValue(kind, plainAmount(areas?.[kind].balanceCents ?? 0), {
        shouldValidate: true,
      });
    }
  }

  const send = ({ note, ...parts }: z.output<typeof schema>) =>
    call.run(
      { childId: child.id, parts, note },
      {
        summary: t('money.cashOut.summary', words),
        expect:
          areas &&
          expectAreas(
            areas,
            mapValues(parts, part => -part),
          ),
      },
    );
  const footer = (
    <MoneyButton
      busy={call.busy}
      checking={call.checking}
      error={form.error}
      label={t(`money.cashOut.record${amountCents ? '' : 'Blank'}`, words)}
      disabledReason={
        areas && holding.length === 0 && !amountCents
          ? t('money.cashOut.nothing')
          : undefined
      }
      onPress={form.submit(send, () => finish(t('money.cashOut.done', words)))}
    />
  );
  return (
    <Screen title={title} footer={footer}>
      {picker}
      <Balances childId={child.id} />
      <Section
        title={t('money.cashOut.amounts')}
        hint={t('money.cashOut.about', words)}
        action={{ label: t('money.cashOut.all'), onPress: fillEverything }}
      >
        {AREA_KINDS.map(area => (
          <AmountField
            key={area}
            control={form.control}
            name={area}
            icon={areaLooks[area].icon}
            label={t('money.cashOut.from', { area })}
          />
        ))}
      </Section>
      <TextField
        control={form.control}
        name="note"
        icon="message-text-outline"
        label={t('money.cashOut.note')}
      />
      <DiscardGuard control={form.control} />
    </Screen>
  );
}

export default function CashOutScreen({ route }: ScreenProps<'CashOut'>) {
  const { t } = useTranslation();
  return (
    <ForChild
      title={t('money.cashOut.title')}
      childId={route.params.childId}
      Form={CashOutForm}
    />
  );
}
