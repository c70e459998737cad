import { expect, jest, test } from '@jest/globals';
import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { useChildren } from '../../src/hooks/useFamily';
import { useFirstChildPrompt } from '../../src/screens/Home/useFirstChildPrompt';

jest.mock('../../src/hooks/useFamily', () => ({ useChildren: jest.fn() }));

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function HomeScreen() {
  useFirstChildPrompt();
  return null;
}

function EmptyScreen() {
  return null;
}

function TestApp() {
  return (
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* A render callback is not memoized, so rerendering TestApp rerenders HomeScreen. */}
        <Stack.Screen name="Home">{() => <HomeScreen />}</Stack.Screen>
        <Stack.Screen name="Settings" component={EmptyScreen} />
        <Stack.Screen name="ChildForm" component={EmptyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function renderWithPendingQuery() {
  useChildren.mockReturnValue({ data: undefined });
  await renderAsync(<TestApp />);
}

async function resolveChildrenQuery(children) {
  useChildren.mockReturnValue({ data: children });
  await screen.rerenderAsync(<TestApp />);
}

test('an empty children query opens ChildForm while Home is focused', async () => {
  await renderWithPendingQuery();

  await resolveChildrenQuery([]);

  expect(navigationRef.getCurrentRoute().name).toBe('ChildForm');
});

test('an empty children query does not navigate while another screen is focused', async () => {
  await renderWithPendingQuery();
  await act(async () => navigationRef.navigate('Settings'));

  await resolveChildrenQuery([]);

  expect(navigationRef.getCurrentRoute().name).toBe('Settings');
});
