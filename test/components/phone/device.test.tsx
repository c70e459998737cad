import './nativeModules';
import '../../../src/i18n';
import { expect, jest, test } from '@jest/globals';
import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import Share from 'react-native-share';
import { createPhonePlatform } from '../../../src/services/native/phonePlatform';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';

jest.useFakeTimers();

const { clock, shareFile, DateInput } = createPhonePlatform();
const picker =
  Platform.OS === 'android' ? DateTimePickerAndroid.open : DateTimePicker;

test.each([
  ['date', '2017-06-01', '2018-02-03'],
  ['time', '08:00', '23:45'],
])('a %s is picked by the phone’s own clock', async (mode, value, picked) => {
  const onChange = jest.fn();
  await renderAsync(
    <ThemeProvider appearance="light">
      <DateInput mode={mode} label="When" value={value} onChange={onChange} />
    </ThemeProvider>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'When' }));
  picker.mock.lastCall[0].onValueChange({}, new Date(2018, 1, 3, 23, 45));
  expect(onChange).toHaveBeenLastCalledWith(picked);
});

test('the clock ticks as soon as the app returns from the background', () => {
  const onTick = jest.fn();
  const stop = clock.watch(onTick);
  const [, onChange] = AppState.addEventListener.mock.lastCall;
  onChange('background');
  onChange('active');
  stop();
  expect(onTick).toHaveBeenCalledTimes(1);
});

test('a shared file keeps accents and emoji', async () => {
  const text = 'Zoë,🐶,1.00';
  await shareFile({ name: 'activity.csv', mimeType: 'text/csv', text });
  const [kind, data] = Share.open.mock.lastCall[0].url.split(',');
  expect(kind).toBe('data:text/csv;base64');
  expect(Buffer.from(data, 'base64').toString()).toBe(text);
});
