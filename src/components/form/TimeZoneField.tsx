import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { zoneName, zonesMatching } from '../../i18n/timeZones';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space } from '../../theme/scales';
import { CheckRow } from '../CheckRow';
import { Icon } from '../Icon';
import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';
import { useField, type BoundProps } from './useField';

const MAX_SHOWN = 30;

function ZoneSearch({
  value,
  onChange,
}: {
  value: string;
  onChange(zone: string): void;
}) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const zones = zonesMatching(typed);
  return (
    <>
      <SearchField
        label={t('family.zone.search')}
        value={typed}
        onChange={setTyped}
      />
      <View role="radiogroup" aria-label={t('family.zone.label')}>
        {zones.slice(0, MAX_SHOWN).map(zone => (
          <CheckRow
            key={zone}
            role="radio"
            title={zoneName(zone)}
            checked={zone === value}
            onChange={() => onChange(zone)}
          />
        ))}
      </View>
      {zones.length === 0 && <Text muted>{t('family.zone.none')}</Text>}
      {zones.length > MAX_SHOWN && <Text muted>{t('family.zone.more')}</Text>}
    </>
  );
}

export function TimeZoneField<Values extends FieldValues, Output>({
  control,
  name,
  ...words
}: BoundProps<Values, Output>) {
  const styles = useStyles();
  const { field, error } = useField(control, name);
  const [open, setOpen] = useState(false);
  const value = String(field.value);
  const chosen = zoneName(value);
  return (
    <Field {...words} error={error}>
      <Touchable
        aria-label={`${words.label}: ${chosen}`}
        onPress={() => setOpen(true)}
        style={styles.box}
      >
        <Icon name="earth" size={22} />
        <Text style={styles.chosen}>{chosen}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      <Sheet visible={open} title={words.label} onClose={() => setOpen(false)}>
        <ZoneSearch
          value={value}
          onChange={zone => {
            field.onChange(zone);
            setOpen(false);
          }}
        />
      </Sheet>
    </Field>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  box: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  chosen: { flex: 1 },
}));
