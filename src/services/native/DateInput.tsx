import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable } from 'react-native';
import { Icon, Text } from 'react-native-paper';
import {
  atClockTime,
  formatClockTime,
  formatDayWithYear,
} from '../../i18n/dates';
import { makeStyles } from '../../theme/makeStyles';
import { radius, space, typeScale } from '../../theme/scales';
import { useAppTheme } from '../../theme/useAppTheme';
import type { DateInputProps } from '../platform';

const MODES = {
  date: {
    icon: 'calendar',
    pattern: 'yyyy-MM-dd',
    toDate: (day: string) => parseISO(day),
    toWords: formatDayWithYear,
  },
  time: {
    icon: 'clock-outline',
    pattern: 'HH:mm',
    toDate: atClockTime,
    toWords: formatClockTime,
  },
};

/** A field that opens Android's dialog, or unfolds iOS's wheels beneath itself. */
export function DateInput({
  mode,
  label,
  value,
  min,
  max,
  onChange,
}: DateInputProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, dark } = useAppTheme();
  const [unfolded, setUnfolded] = useState(false);
  const { icon, pattern, toDate, toWords } = MODES[mode];
  const shown = value || max || format(new Date(), pattern);
  const words = value ? toWords(value) : t(`common.choose.${mode}`);

  const picker = {
    mode,
    value: toDate(shown),
    minimumDate: min ? toDate(min) : undefined,
    maximumDate: max ? toDate(max) : undefined,
    onValueChange: (_: unknown, date: Date) => onChange(format(date, pattern)),
  };

  function open() {
    Keyboard.dismiss();
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open(picker);
    } else {
      // The wheels report only a turn, so what they first show has to count as chosen.
      onChange(shown);
      setUnfolded(!unfolded);
    }
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={words}
        onPress={open}
        style={({ pressed }) => [
          styles.field,
          (pressed || unfolded) && styles.active,
        ]}
      >
        <Icon source={icon} size={22} color={colors.muted} />
        <Text style={[styles.words, !value && styles.empty]}>{words}</Text>
      </Pressable>
      {unfolded && (
        <DateTimePicker
          {...picker}
          display="spinner"
          themeVariant={dark ? 'dark' : 'light'}
          style={styles.wheels}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.md,
    backgroundColor: colors.card,
  },
  active: { borderColor: colors.primary },
  words: { ...typeScale.body, flexShrink: 1 },
  empty: { color: colors.muted },
  wheels: { alignSelf: 'center' },
}));
