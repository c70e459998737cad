import { isOfAge } from '../../domain/children';
import {
  familyCodeField,
  oneTimeCodeField,
  pinField,
  spacedCode,
} from '../../domain/codes';
import { formatPhone, phoneField } from '../../domain/phone';
import { readCause } from '../../domain/refusal';

const faultOf = (field, typed) =>
  readCause(field.safeParse(typed).error.issues[0].message).code;

test.each([
  '2125550123',
  '(212) 555-0123',
  ' 212.555.0123 ',
  '1 212 555 0123',
  '+1 (212) 555–0123',
  '001 212 555 0123',
  '\u202a+1\u00a0212\u2011555\u20110123\u202c',
  '２１２５５５０１２３',
  'tel:+12125550123',
])('the number %j is +12125550123', typed => {
  expect(phoneField.parse(typed)).toBe('+12125550123');
});

test.each([
  '',
  '555-0123',
  '212555012',
  '21255501234',
  'call me',
  '2'.repeat(61),
])('%j is no phone number', typed => {
  expect(faultOf(phoneField, typed)).toBe('badPhone');
});

test('a number abroad is shown with its country code', () => {
  expect(['+12125550123', '+447400123456'].map(formatPhone)).toEqual([
    '(212) 555-0123',
    '+44 7400 123456',
  ]);
});

test('codes are read whatever their case, spaces and dashes', () => {
  expect(oneTimeCodeField.parse(' 012-345\n')).toBe('012345');
  expect(familyCodeField.parse('cdf3 – hj47')).toBe('CDF3HJ47');
  expect(['012345', 'CDF3HJ47'].map(spacedCode)).toEqual([
    '012 345',
    'CDF3 HJ47',
  ]);
});

test.each(['123', '12345', '12a4', ''])('%j is no PIN', typed => {
  expect(faultOf(pinField, typed)).toBe('badDigits');
});

test.each([
  ['2022-01-12', '2027-01-11', false],
  ['2022-01-11', '2027-01-11', true],
  ['2010-01-12', '2027-01-11', true],
  ['2010-01-11', '2027-01-11', false],
  ['2030-01-01', '2027-01-11', false],
  ['2024-02-29', '2029-02-28', false],
  ['2024-02-29', '2029-03-01', true],
  ['2012-02-29', '2029-02-28', true],
  ['2012-02-29', '2029-03-01', false],
])('born %s, a child can be added on %s: %s', (birthDate, today, allowed) => {
  expect(isOfAge(birthDate, today)).toBe(allowed);
});
