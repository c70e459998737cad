import { ageBandOn } from '../../domain/chores/ageBand';
import { covers } from '../../domain/chores/away';
import { remindersFor } from '../../domain/chores/reminders';
import { streakOn } from '../../domain/chores/streak';
import { mostInWeek, weekTally } from '../../domain/chores/tally';
import { calls } from '../../domain/calls';
import { addDays, eachDay } from '../../domain/days';
import { AGE_BANDS } from '../../domain/records/chores';
import { utcOffsetsOf } from '../../domain/zones';
import words from '../../src/i18n/en/chores.json';
import { blankChore, choreSchema } from '../../src/screens/Chores/choreSchema';
import { SUGGESTIONS } from '../../src/screens/Chores/suggestions';
import { anInstance } from '../support/instances';

const MONDAY = '2027-01-11';

test.each([
  ['2022-01-11', '5-7'],
  ['2019-01-12', '5-7'],
  ['2019-01-11', '8-10'],
  ['2016-01-12', '8-10'],
  ['2016-01-11', '11-13'],
  ['2013-01-12', '11-13'],
  ['2013-01-11', '14-16'],
  ['2010-01-11', '14-16'],
])('a child born on %s is in the %s band', (birthDate, band) => {
  expect(ageBandOn(birthDate, MONDAY)).toBe(band);
});

test.each(AGE_BANDS)(
  'ages %s have 12 or more suggestions that the server accepts',
  band => {
    expect(SUGGESTIONS[band].length).toBeGreaterThanOrEqual(12);
    for (const [name, icon, valueCents, days] of SUGGESTIONS[band]) {
      const chore = { title: words.suggested[name], icon, valueCents, days };
      const input = { ...chore, choreId: 'chore', childIds: ['maya'] };
      expect(calls.editChore.input.parse(input)).toMatchObject(chore);
    }
  },
);

test('no suggestion is in two bands, and each for the youngest has its own picture', () => {
  const titles = Object.values(SUGGESTIONS)
    .flat()
    .map(([name]) => words.suggested[name]);
  const icons = SUGGESTIONS['5-7'].map(([, icon]) => icon);
  expect([...new Set(titles)]).toEqual(titles);
  expect([...new Set(icons)]).toEqual(icons);
});

test('the chore form reads a typed amount, and sends nothing from its hidden fields', () => {
  const typed = {
    ...blankChore(MONDAY, ['maya']),
    title: 'Cat',
    valueCents: '$0,75',
    days: [2],
    sharing: 'rotate',
  };
  expect(choreSchema.parse(typed)).toEqual({
    title: 'Cat',
    icon: 'broom',
    valueCents: 75,
    ageBand: null,
    days: [0, 1, 2, 3, 4, 5, 6],
    onceOn: null,
    childIds: ['maya'],
    sharing: 'each',
    dueTime: null,
    trusted: false,
  });
});

const STATUSES = {
  a: 'approved',
  s: 'submitted',
  r: 'rejected',
  m: 'missed',
  o: 'open',
};

// A word for each day up to today: a letter for each chore, - for none, and ~ for a day away.
test.each([
  ['a s a', 3],
  ['a - - a', 2],
  ['a a o', 2],
  ['a a ao', 2],
  ['a am a', 1],
  ['a a r o', 0],
  ['a r~ a', 2],
])('the days "%s" are a streak of %i', (history, streak) => {
  const days = history
    .split(' ')
    .map((word, index) => [addDays(MONDAY, index), word]);
  const instances = days.flatMap(([dueDate, word]) =>
    (word.match(/\w/g) ?? []).map(letter =>
      anInstance({ dueDate, status: STATUSES[letter] }),
    ),
  );
  const awayDays = days.flatMap(([day, word]) =>
    word.includes('~') ? day : [],
  );
  expect(
    streakOn(days.at(-1)[0], { instances, awayDays, streakBefore: 0 }),
  ).toBe(streak);
});

test('the tally runs Saturday to Friday, and says what waits for the next payday', () => {
  const instances = [
    { dueDate: '2027-01-08', status: 'approved', valueCents: 1 },
    {
      dueDate: '2027-01-09',
      status: 'approved',
      valueCents: 2,
      paydayId: '2027-01-15',
    },
    { dueDate: '2027-01-12', status: 'rejected', valueCents: 4 },
    { dueDate: '2027-01-14', status: 'submitted', valueCents: 8 },
    { dueDate: '2027-01-15', status: 'approved', valueCents: 16 },
    { dueDate: '2027-01-15', offered: true },
    { dueDate: '2027-01-16' },
  ].map(anInstance);
  expect(weekTally(instances, '2027-01-15', '2027-01-22')).toEqual({
    done: 3,
    total: 4,
    earnedCents: 18,
    laterCents: 16,
    waitingCents: 8,
  });
});

test("a week's most pay counts a child's own turns, and no one-off job", () => {
  const chore = {
    valueCents: 100,
    days: [1, 3, 5],
    childIds: ['a', 'b'],
    sharing: 'each',
  };
  expect(
    mostInWeek([
      chore,
      { ...chore, sharing: 'rotate' },
      { ...chore, days: [] },
    ]),
  ).toBe(500);
});

test('every other weekend repeats across a clock change, up to its end', () => {
  const spell = {
    firstDay: '2027-02-27',
    lastDay: '2027-02-28',
    endsOn: '2027-03-27',
  };
  expect(
    eachDay('2027-02-01', '2027-04-30').filter(day => covers(spell, day)),
  ).toEqual([
    '2027-02-27',
    '2027-02-28',
    '2027-03-13',
    '2027-03-14',
    '2027-03-27',
  ]);
});

test("reminders come 15 minutes early by the family's clocks, for what is still to do", () => {
  const now = Date.parse('2027-03-13T15:00:00Z');
  const offsets = utcOffsetsOf(
    'America/New_York',
    now,
    Date.parse('2027-04-01'),
  );
  const instances = [
    {},
    { dueDate: '2027-03-14' },
    { dueTime: '09:00' },
    { dueTime: null },
    { status: 'submitted' },
    { offered: true },
  ].map(changes =>
    anInstance({ dueDate: '2027-03-13', dueTime: '18:00', ...changes }),
  );
  expect(remindersFor(instances, offsets, now).map(({ at }) => at)).toEqual(
    ['2027-03-13T22:45:00Z', '2027-03-14T21:45:00Z'].map(Date.parse),
  );
});
