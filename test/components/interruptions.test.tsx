import './phone/nativeModules';
import '../../src/i18n';
import { expect, jest, test } from '@jest/globals';
import { NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { z } from 'zod';
import { openApi } from '../../src/api/openApi';
import { Button } from '../../src/components/Button';
import { ConfirmCall } from '../../src/components/ConfirmCall';
import { DiscardGuard } from '../../src/components/form/DiscardGuard';
import { TextField } from '../../src/components/form/TextField';
import { Loaded } from '../../src/components/Loaded';
import { Screen } from '../../src/components/Screen';
import { Section } from '../../src/components/Section';
import { Sheet } from '../../src/components/Sheet';
import { ToastProvider } from '../../src/components/Toast';
import { useCall } from '../../src/hooks/useCall';
import { useFinish } from '../../src/hooks/useFinish';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createPhonePlatform } from '../../src/services/native/phonePlatform';
import { connectionChanged } from '../../src/store/connection';
import { createStore } from '../../src/store/createStore';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

jest.mock('../../src/api/openApi', () => ({ openApi: jest.fn() }));
jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const Blank = () => null;

const settled = step =>
  act(async () => {
    step();
    await jest.advanceTimersByTimeAsync(50);
  });
const open = name => settled(() => navigationRef.navigate(name));
const goBack = () => settled(() => navigationRef.goBack());
const press = name => userEvent.press(screen.getByRole('button', { name }));
const inFront = () => navigationRef.getCurrentRoute().name;

/** Opens `Subject` over a home screen. Gives its calls, which the test answers. */
async function show(Subject) {
  const calls = [];
  openApi.mockReturnValue({
    call: (_, input) =>
      new Promise(resolve =>
        calls.push({
          input,
          answer: outcome => settled(() => resolve(outcome)),
        }),
      ),
  });
  const store = createStore(createPhonePlatform(), async () => {});
  store.dispatch(connectionChanged({ listening: true }));
  await renderAsync(
    <SafeAreaProvider>
      <Provider store={store}>
        <ThemeProvider appearance="light">
          <ToastProvider>
            <NavigationContainer ref={navigationRef}>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Home" component={Blank} />
                <Stack.Screen name="Subject" component={Subject} />
                <Stack.Screen name="Other" component={Blank} />
              </Stack.Navigator>
            </NavigationContainer>
          </ToastProvider>
        </ThemeProvider>
      </Provider>
    </SafeAreaProvider>,
  );
  await open('Subject');
  return calls;
}

function Form() {
  const finish = useFinish();
  const { run } = useCall('updateSettings');
  const { control, submit } = useSchemaForm(z.object({ name: z.string() }), {
    name: '',
  });
  return (
    <>
      <TextField control={control} name="name" label="Name" />
      <Button label="Save" onPress={submit(run, () => finish('Saved'))} />
      <DiscardGuard control={control} />
    </>
  );
}

test.each([
  ['Saved', { ok: true }],
  [
    "That didn't go through. Your account isn't allowed to do that.",
    { ok: false, refused: true, cause: { code: 'notAllowed' } },
  ],
])(
  'a form that was left says "%s", and moves nobody',
  async (words, outcome) => {
    const calls = await show(Form);
    await press('Save');
    await goBack();
    await open('Other');
    await calls[0].answer(outcome);
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(inFront()).toBe('Other');
  },
);

test('a covered form comes forward to ask before its text is lost', async () => {
  await show(Form);
  await userEvent.type(screen.getByLabelText('Name'), 'Parkers');
  await open('Other');
  await settled(() => navigationRef.dispatch(StackActions.popToTop()));
  expect(inFront()).toBe('Subject');
  await press('Leave');
  expect(inFront()).toBe('Home');
});

test('sheets take turns, and step aside while their screen is covered', async () => {
  await show(function Sheets() {
    const [first, setFirst] = useState(true);
    return (
      <>
        <Sheet visible={first} title="First" onClose={() => setFirst(false)} />
        <Sheet visible title="Second" onClose={() => {}} />
      </>
    );
  });
  const shown = () =>
    screen
      .queryAllByText(/First|Second/, { includeHiddenElements: true })
      .map(title => title.props.children);
  expect(shown()).toEqual(['First']);
  await press('Close');
  expect(shown()).toEqual(['Second']);
  await open('Other');
  expect(shown()).toEqual([]);
  await goBack();
  expect(shown()).toEqual(['Second']);
});

test("a closed sheet's answer leaves the next sheet open", async () => {
  const calls = await show(function Sheets() {
    const [step, setStep] = useState(0);
    const next = () => setStep(now => now + 1);
    return step === 0 ? (
      <ConfirmCall
        name="ping"
        input={{}}
        title="Sure?"
        text=""
        confirmLabel="Yes"
        onClose={next}
      />
    ) : (
      <Sheet visible={step === 1} title="Next" onClose={next} />
    );
  });
  await press('Yes');
  await press('Close');
  await calls[0].answer({ ok: true });
  expect(screen.getByText('Next')).toBeOnTheScreen();
});

test('a repeated tap joins its call, and a change of mind follows it', async () => {
  const calls = await show(function Switch() {
    const { run } = useCall('freezeCard');
    return [true, false].map(frozen => (
      <Button
        key={frozen}
        label={frozen ? 'Freeze' : 'Thaw'}
        onPress={() => run({ frozen })}
      />
    ));
  });
  for (const label of ['Thaw', 'Thaw', 'Freeze']) {
    await press(label);
  }
  expect(calls).toHaveLength(1);
  await calls[0].answer({ ok: true });
  expect(calls.map(({ input }) => input.frozen)).toEqual([false, true]);
});

test('parts that fail to load share one notice, which tries them all again', async () => {
  const parts = [true, true, false].map(failed => ({
    data: [],
    failed,
    retry: jest.fn(),
  }));
  await show(() => (
    <Screen>
      {parts.map((live, index) => (
        <Section key={index} title="Part">
          <Loaded live={live} />
        </Section>
      ))}
    </Screen>
  ));
  expect(screen.getAllByText("This didn't load")).toHaveLength(1);
  expect(screen.getAllByText('Not loaded yet.')).toHaveLength(1);
  await press('Try again');
  expect(parts.map(({ retry }) => retry.mock.calls.length)).toEqual([1, 1, 0]);
});
