import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountField } from '../../components/form/AmountField';
import type { BoundProps } from '../../components/form/useField';

const QUICK_PICKS = [500, 1000, 2000, 5000];

export function DailyLimitField<Values extends FieldValues, Output>(
  bound: Pick<BoundProps<Values, Output>, 'control' | 'name'>,
) {
  const { t } = useTranslation();
  return (
    <AmountField
      {...bound}
      label={t('card.limit.label')}
      hint={t('card.limit.hint')}
      quickPicks={QUICK_PICKS}
    />
  );
}
