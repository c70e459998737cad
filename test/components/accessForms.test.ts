import { readCause } from '../../domain/refusal';
import { describeCause } from '../../src/i18n/describeCause';
import { zoneName, zonesMatching } from '../../src/i18n/timeZones';
import { typedSplit } from '../../src/screens/Family/childSchemas';

const wordsFor = ({ error }) =>
  describeCause(readCause(error.issues[0].message));
const split = (splitSave, splitShare, splitSpend) =>
  typedSplit.safeParse({ splitSave, splitShare, splitSpend });

test('a split is read with percent signs and spaces, and an empty part is none', () => {
  expect(split(' 29 %', '', '71%').data).toEqual({
    splitSave: 29,
    splitShare: 0,
    splitSpend: 71,
  });
});

test.each([
  ['50', '20', '20', 'Split must total 100'],
  ['33.5', '33.5', '33', 'Use whole percentages from 0 to 100.'],
  ['110', '-10', '0', 'Use whole percentages from 0 to 100.'],
  ['half', '20', '30', 'Use whole percentages from 0 to 100.'],
])('the split %s/%s/%s is refused: %s', (save, share, spend, words) => {
  expect(wordsFor(split(save, share, spend))).toBe(words);
});

test('a time zone is found by its city or its US name', () => {
  expect(zonesMatching('são paulo')).toEqual(['America/Sao_Paulo']);
  expect(zonesMatching('Central ')).toEqual(['America/Chicago']);
  expect(['America/Argentina/Buenos_Aires', 'UTC'].map(zoneName)).toEqual([
    'Buenos Aires (America)',
    'UTC',
  ]);
});

test.each([
  [1, '1 minute'],
  [15, '15 minutes'],
  [1290, '22 hours'],
])('a wait of %i minutes is "%s"', (minutes, words) => {
  expect(describeCause({ code: 'tooOften', params: { minutes } })).toContain(
    `in ${words}.`,
  );
});
