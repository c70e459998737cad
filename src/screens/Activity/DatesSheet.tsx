import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import type { ActivityFilter } from '../../../domain/activity/filter';
import { addDays, weekEndingOf, type Day } from '../../../domain/days';
import { dayField } from '../../../domain/fields';
import { cause } from '../../../domain/refusal';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { DateField } from '../../components/form/DateField';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { useToday } from '../../hooks/useClock';
import { useSchemaForm } from '../../hooks/useSchemaForm';

type Dates = Pick<ActivityFilter, 'firstDay' | 'lastDay'>;

const optionalDay = dayField.or(z.literal(''));

const schema = z
  .object({ firstDay: optionalDay, lastDay: optionalDay })
  .refine(({ firstDay, lastDay }) => !lastDay || firstDay <= lastDay, {
    path: ['lastDay'],
    error: cause('datesReversed'),
  });

function presetsOn(today: Day) {
  const friday = weekEndingOf(today);
  return [
    ['any', '', ''],
    ['today', today, today],
    ['thisWeek', addDays(friday, -6), friday],
    ['lastWeek', addDays(friday, -13), addDays(friday, -7)],
    ['last30', addDays(today, -29), today],
  ] as const;
}

interface Props {
  dates: Dates;
  onChange(dates: Dates): void;
  onClose(): void;
}

export function DatesSheet({ dates, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const chosen = {
    firstDay: dates.firstDay ?? '',
    lastDay: dates.lastDay ?? '',
  };
  const { control, handleSubmit } = useSchemaForm(schema, chosen);
  const show = (
    <Button
      label={t('activity.dates.show')}
      onPress={handleSubmit(typed => onChange(typed))}
    />
  );
  return (
    <Sheet
      visible
      title={t('activity.dates.title')}
      onClose={onClose}
      footer={show}
    >
      <Row wrap gap="sm">
        {presetsOn(useToday()).map(([name, firstDay, lastDay]) => (
          <Chip
            key={name}
            label={t(`activity.dates.${name}`)}
            selected={
              firstDay === chosen.firstDay && lastDay === chosen.lastDay
            }
            onPress={() => onChange({ firstDay, lastDay })}
          />
        ))}
      </Row>
      <DateField
        control={control}
        name="firstDay"
        label={t('activity.dates.firstDay')}
      />
      <DateField
        control={control}
        name="lastDay"
        label={t('activity.dates.lastDay')}
      />
    </Sheet>
  );
}
