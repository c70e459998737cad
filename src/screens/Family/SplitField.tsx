import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AREA_KINDS, splitPay } from '../../../domain/money';
import { splitOf } from '../../../domain/records/family';
import { readCause } from '../../../domain/refusal';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/Input';
import { RowContent } from '../../components/RowContent';
import { Text } from '../../components/Text';
import { describeCause } from '../../i18n/describeCause';
import { areaLooks } from '../../theme/areas';
import { typedAllowance, typedSplit, type TypedChild } from './childSchemas';

const PARTS = {
  save: 'splitSave',
  share: 'splitShare',
  spend: 'splitSpend',
} as const;

/** The three percentages are one value, checked as it is typed, with what each makes of the allowance. */
export function SplitField({ control }: { control: Control<TypedChild> }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'split' });
  const allowance = typedAllowance.safeParse(
    useWatch({ control, name: 'allowanceCents' }),
  ).data;
  const split = typedSplit.safeParse(field.value);
  const fault = split.error?.issues[0]?.message;
  const weekly =
    allowance && split.data
      ? splitPay(allowance, splitOf(split.data))
      : undefined;
  return (
    <Field
      label={t('family.child.split')}
      hint={t('family.child.splitHint')}
      error={fault && describeCause(readCause(fault))}
    >
      <Card variant="list">
        {AREA_KINDS.map(area => (
          <RowContent
            key={area}
            icon={areaLooks[area].icon}
            tone={areaLooks[area].tone}
            title={t(`common.areas.${area}`)}
            description={
              weekly && t('family.child.weekly', { amountCents: weekly[area] })
            }
            trailing={
              <Input
                ref={area === 'spend' ? field.ref : undefined}
                label={t('family.child.percentOf', { area })}
                inputMode="numeric"
                selectTextOnFocus
                error={!split.success}
                value={field.value[PARTS[area]]}
                onChangeText={text =>
                  field.onChange({ ...field.value, [PARTS[area]]: text })
                }
                trailing={<Text muted>%</Text>}
                style={styles.percent}
              />
            }
          />
        ))}
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({ percent: { width: 104 } });
