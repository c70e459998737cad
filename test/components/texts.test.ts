import { expect, test } from '@jest/globals';
import { i18n } from '../../src/i18n';
import {
  formatClockTime,
  formatRelativeDay,
  formatWeekRange,
  weekdayName,
} from '../../src/i18n/dates';
import { describeCause } from '../../src/i18n/describeCause';
import { en } from '../../src/i18n/en';

test.each([
  '{{badge}}',
  '$t(common.back)',
  '<b>Tom & Jo</b>',
  '$& $$',
  'Štěpán',
])('the name %s is shown as typed', label => {
  expect(i18n.t('common.withBadge', { label, badge: 2 })).toBe(
    `${label}, 2 waiting`,
  );
});

test('a refusal names its area and amount in words', () => {
  const params = { area: 'share', balanceCents: 300 };
  expect(describeCause({ code: 'insufficientArea', params })).toBe(
    'Not enough in Share. It has $3.00.',
  );
});

test('an unknown refusal shows no code', () => {
  expect(describeCause({ code: 'fromNextYear' })).toBe(
    "That didn't work. Try again.",
  );
});

test('no two features word the same refusal', () => {
  const { refusals, ...features } = en;
  const codes = Object.values(features).flatMap(feature =>
    Object.keys(feature.refusals),
  );
  expect(codes).toEqual(Object.keys(refusals));
});

test.each([
  ['2027-01-13', 'Today'],
  ['2027-01-12', 'Yesterday'],
  ['2027-01-14', 'Tomorrow'],
  ['2027-01-15', 'Fri, Jan 15'],
  ['2026-12-31', 'Dec 31, 2026'],
])('on 13 January, %s is "%s"', (day, words) => {
  expect(formatRelativeDay(day, '2027-01-13')).toBe(words);
});

test('weeks, weekdays and times read as people say them', () => {
  expect(formatWeekRange('2027-02-05')).toBe('Jan 30 – Feb 5');
  expect([weekdayName(0), weekdayName(6, 'short')]).toEqual(['Sunday', 'Sat']);
  expect(['00:05', '08:00', '20:30'].map(formatClockTime)).toEqual([
    '12:05 AM',
    '8:00 AM',
    '8:30 PM',
  ]);
});
