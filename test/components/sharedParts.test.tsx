import { zodResolver } from '@hookform/resolvers/zod';
import { expect, jest, test } from '@jest/globals';
import { renderAsync, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { cause } from '../../domain/refusal';
import { Button } from '../../src/components/Button';
import { ErrorBoundary } from '../../src/components/ErrorBoundary';
import { AmountField } from '../../src/components/form/AmountField';
import { MultiChoiceField } from '../../src/components/form/MultiChoiceField';
import { TextField } from '../../src/components/form/TextField';
import { PinPad } from '../../src/components/PinPad';
import { Text } from '../../src/components/Text';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

jest.useFakeTimers();

const show = part =>
  renderAsync(<ThemeProvider appearance="light">{part}</ThemeProvider>);
const press = (name, role = 'button') =>
  userEvent.press(screen.getByRole(role, { name }));

const schema = z.object({
  title: z.string().max(5, cause('tooLong', { max: 5 })),
  value: z.string(),
  days: z.array(z.number()),
});

function ChoreForm({ onSave }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title: '', value: '', days: [1] },
  });
  const days = ['Sun', 'Mon', 'Tue'].map((label, value) => ({ label, value }));
  return (
    <>
      <TextField control={control} name="title" label="Title" />
      <AmountField
        control={control}
        name="value"
        label="Value"
        quickPicks={[50]}
      />
      <MultiChoiceField
        control={control}
        name="days"
        label="Days"
        options={days}
      />
      <Button label="Save" onPress={handleSubmit(values => onSave(values))} />
    </>
  );
}

test('a refused field says why, and keeps what was typed', async () => {
  const onSave = jest.fn();
  await show(<ChoreForm onSave={onSave} />);
  await userEvent.type(screen.getByLabelText('Title'), 'Dishes');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use 5 characters or fewer.',
  );
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Dishes');
  expect(onSave).not.toHaveBeenCalled();
});

test('chips fill in an amount, and give choices in the order offered', async () => {
  const onSave = jest.fn();
  await show(<ChoreForm onSave={onSave} />);
  await press('$0.50');
  for (const day of ['Tue', 'Mon', 'Sun']) {
    await press(day, 'checkbox');
  }
  await press('Save');
  expect(onSave).toHaveBeenCalledWith({
    title: '',
    value: '0.50',
    days: [0, 2],
  });
});

test('a busy button takes no tap, and a disabled one says why', async () => {
  const onPress = jest.fn();
  await show(
    <>
      <Button label="Move $4.00" busy onPress={onPress} />
      <Button label="Pay $2.00" disabledReason="No signal" onPress={onPress} />
    </>,
  );
  await press('Move $4.00');
  await press('Pay $2.00');
  expect(onPress).not.toHaveBeenCalled();
  expect(screen.getByText('No signal')).toBeVisible();
});

test('the PIN pad stops at four digits, and deletes the last', async () => {
  function Pad() {
    const [pin, setPin] = useState('');
    return (
      <>
        <PinPad value={pin} onChange={setPin} />
        <Text>PIN {pin}</Text>
      </>
    );
  }
  await show(<Pad />);
  for (const key of [...'01234', 'Delete last digit', '9']) {
    await press(key);
  }
  expect(screen.getByText('PIN 0129')).toBeVisible();
});

test('a crash is reported, and trying again brings the app back', async () => {
  const log = jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = new Error('broken');
  const onError = jest.fn();
  function Home() {
    if (onError.mock.calls.length === 0) {
      throw fault;
    }
    return <Text>Home</Text>;
  }
  await renderAsync(
    <ErrorBoundary onError={onError}>
      <Home />
    </ErrorBoundary>,
  );
  expect(onError).toHaveBeenCalledWith(fault);
  await press('Try again');
  expect(screen.getByText('Home')).toBeVisible();
  log.mockRestore();
});
