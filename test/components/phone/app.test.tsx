import './nativeModules';
import { describe, expect, jest, test } from '@jest/globals';
import { captureException, init } from '@sentry/react-native';
import { act, renderAsync, screen } from '@testing-library/react-native';
import storage from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { openApi } from '../../../src/api/openApi';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { routes } from '../../../src/navigation/routes';
import { NOW, records, sessions } from './newFamily';

jest.mock('../../../src/config/settings');
jest.mock('../../../src/api/phoneFirebase', () => ({
  openPhoneFirebase: jest.fn(),
}));
jest.mock('../../../src/api/openApi', () => ({ openApi: jest.fn() }));
jest.useFakeTimers({ now: NOW });

const register = jest.spyOn(AppRegistry, 'registerComponent');
require('../../../index');
const Root = register.mock.calls[0][1]();

/** Each screen takes from these the params that it needs. */
const PARAMS = {
  childId: 'mia',
  paydayId: '2027-01-15',
  phone: '+16465550100',
  proof: { phone: '+16465550100' },
  invitations: [
    { familyId: 'parkers', familyName: 'Parkers', invitedBy: 'Dana' },
  ],
  symbol: 'DIS',
  name: 'Disney',
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

/** A backend that has the new family's records, and has yet to answer any call. */
const backendFor = session => ({
  currentSession: async () => session,
  call: () => new Promise(() => {}),
  fetch: async () => [],
  listen(_, { collection, id }, { onRows }) {
    const rows = records[collection.name];
    if (rows || !id) {
      onRows(rows ?? []);
    }
    return () => {};
  },
});

async function launchAs(audience) {
  await storage.clear();
  captureException.mockClear();
  openApi.mockReturnValue(backendFor(sessions[audience]));
  await renderAsync(<Root />);
  await settle();
  await settle();
}

async function visit(name, params) {
  await act(async () => navigationRef.navigate(name, params));
  await settle();
  expect(captureException.mock.calls.map(([error]) => error.stack)).toEqual([]);
  expect(screen.getAllByRole('heading')).not.toHaveLength(0);
}

test('Sentry starts with the release entry, before anything is drawn', () => {
  expect(init).toHaveBeenCalledWith(
    expect.objectContaining({ sendDefaultPii: false, maxBreadcrumbs: 0 }),
  );
});

test('a crash report keeps where the fault was, and nothing about the family', () => {
  const stacktrace = { frames: [{ function: 'save', lineno: 7 }] };
  const report = init.mock.calls[0][0].beforeSend({
    message: 'Mia',
    user: { id: 'Mia' },
    extra: { name: 'Mia' },
    breadcrumbs: [{ message: 'Tapped Mia' }],
    contexts: { device: { model: 'Pixel 6a', name: "Mia's phone" } },
    exception: { values: [{ type: 'TypeError', value: 'No Mia', stacktrace }] },
  });
  expect(report).toEqual({
    contexts: { device: { model: 'Pixel 6a' } },
    exception: { values: [{ type: 'TypeError', stacktrace }] },
  });
});

describe.each(Object.keys(sessions))('a %s', audience => {
  const names = Object.keys(routes).filter(name =>
    routes[name].for.includes(audience),
  );
  for (const name of names) {
    test(`opens ${name}`, async () => {
      await launchAs(audience);
      await visit(name, PARAMS);
      const shown = navigationRef.getRootState().routes.at(-1);
      expect(shown.name).toBe(name);
      for (const tab of shown.state?.routeNames ?? []) {
        await visit(name, { screen: tab });
      }
    });
  }
});
