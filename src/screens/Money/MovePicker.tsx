import { useTranslation } from 'react-i18next';
import { AREA_KINDS } from '../../../domain/money';
import { withEnd, type Move } from '../../../domain/moves';
import { Field } from '../../components/form/Field';
import { Segmented } from '../../components/Segmented';
import { Stack } from '../../components/Stack';
import { areaLooks } from '../../theme/areas';

interface Props {
  move: Move;
  onChange(move: Move): void;
}

export function MovePicker({ move, onChange }: Props) {
  const { t } = useTranslation();
  const options = AREA_KINDS.map(kind => ({
    value: kind,
    label: t(`common.areas.${kind}`),
    icon: areaLooks[kind].icon,
  }));
  return (
    <Stack>
      {(['from', 'to'] as const).map(end => (
        <Field key={end} label={t(`money.move.${end}`)}>
          <Segmented
            label={t(`money.move.${end}`)}
            options={options}
            value={move[end]}
            onChange={area => onChange(withEnd(move, end, area))}
          />
        </Field>
      ))}
    </Stack>
  );
}
