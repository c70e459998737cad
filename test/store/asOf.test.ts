import { DAY, MINUTE } from '../../domain/days';
import { keepAsOfCurrent } from '../../src/store/asOf';
import { connectionChanged } from '../../src/store/connection';
import { createStore } from '../../src/store/createStore';
import { rowsArrived, selectAsOf, watchedChanged } from '../../src/store/live';

/** An app that is online, has had a home and a detail screen answered at time 0, and shows the home. */
function openApp() {
  let now = 0;
  const clock = { now: () => now, watch: jest.fn() };
  const { dispatch, getState } = createStore(
    { clock, reportCrash: jest.fn() },
    jest.fn(),
  );
  dispatch(keepAsOfCurrent());
  dispatch(connectionChanged({ listening: true }));
  dispatch(rowsArrived({ key: 'home', rows: [], at: now }));
  dispatch(rowsArrived({ key: 'detail', rows: [], at: now }));
  dispatch(watchedChanged(['home']));
  return {
    dispatch,
    asOf: () => selectAsOf(getState()),
    pass(time) {
      now += time;
      clock.watch.mock.lastCall[0]();
    },
  };
}

test('the "as of" time moves on while online, and stops offline', () => {
  const { dispatch, asOf, pass } = openApp();
  pass(MINUTE);
  dispatch(connectionChanged({ network: false }));
  pass(MINUTE);
  expect(asOf()).toBe(MINUTE);
});

test('a screen that was last seen long ago gives its own, older time', () => {
  const { dispatch, asOf, pass } = openApp();
  pass(MINUTE);
  dispatch(watchedChanged(['home', 'detail', 'never loaded']));
  expect(asOf()).toBe(0);
});

test('waking up does not make old figures look new', () => {
  const { asOf, pass } = openApp();
  pass(DAY);
  expect(asOf()).toBe(0);
  pass(MINUTE);
  expect(asOf()).toBe(DAY + MINUTE);
});
