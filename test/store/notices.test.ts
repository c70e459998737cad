import { NOTICE_KINDS } from '../../domain/notices';
import { wordNotice } from '../../src/i18n/wordNotice';
import { getNoticeDestination } from '../../src/navigation/noticeDestination';
import { routes } from '../../src/navigation/routes';
import { createStore } from '../../src/store/createStore';
import {
  askToShowNotices,
  followNotices,
  openNoticeSettings,
  registerForPush,
} from '../../src/store/notices';

const facts = {
  childId: 'maya',
  subjectId: '2027-01-15',
  name: 'Maya',
  title: 'Feed the cat',
  amountCents: 100,
  count: 1,
};

const settled = () => new Promise(resolve => setImmediate(resolve));

function phone(parts) {
  const reportCrash = jest.fn();
  const { dispatch } = createStore({ ...parts, reportCrash }, jest.fn());
  return { dispatch, reportCrash };
}

test.each(NOTICE_KINDS)(
  '%s has words, and opens a screen that its reader has',
  kind => {
    const { title, body } = wordNotice({ kind, ...facts });
    expect(`${title} ${body}`).not.toMatch(/notices\.|{{|undefined|NaN/);
    for (const role of ['parent', 'child']) {
      const [screen] = getNoticeDestination(
        { kind, ...facts },
        { role, userId: 'maya' },
      );
      expect(routes[screen]?.for).toContain(role);
    }
  },
);

test("a shared tablet shows only the signed-in child's notices, of kinds that it knows", () => {
  const push = { onMessage: jest.fn() };
  const notifier = { show: jest.fn(), onOpen: jest.fn() };
  const onTap = jest.fn();
  phone({ push, notifier }).dispatch(followNotices('maya', onTap));
  const own = { ...facts, kind: 'bonusPaid', userId: 'maya' };

  for (const message of [
    { ...own, userId: 'ben' },
    { ...own, kind: 'fromNextYear' },
    own,
  ]) {
    push.onMessage.mock.lastCall[0](message);
    notifier.onOpen.mock.lastCall[0](message);
  }

  expect(notifier.show.mock.calls).toMatchObject([
    [{ title: 'You got a bonus!', message: own }],
  ]);
  expect(onTap.mock.calls).toEqual([[own]]);
});

test('a notifier and a push gateway that throw are reported, and break nothing', async () => {
  const fail = jest.fn(() => {
    throw new Error('No native module');
  });
  const broken = new Proxy({}, { get: () => fail });
  const { dispatch, reportCrash } = phone({ push: broken, notifier: broken });

  expect(await dispatch(askToShowNotices())).toBeUndefined();
  await dispatch(registerForPush('tablet'));
  dispatch(openNoticeSettings());
  const stop = dispatch(followNotices('maya', jest.fn()));
  stop();
  await settled();

  expect(fail).toHaveBeenCalledTimes(5);
  expect(reportCrash).toHaveBeenCalledTimes(5);
});
