import fc from 'fast-check';
import { choreList, MAX_LISTED } from '../../domain/texts/choreList';
import {
  MAX_TEXT_LENGTH,
  plainPunctuation,
  splitText,
} from '../../domain/texts/format';
import { childrenNamed } from '../../domain/texts/names';
import { parseReply } from '../../domain/texts/parseReply';

const MEANINGS = [
  ...['YES', 'Y'].map(text => [text, { kind: 'yes', number: null }]),
  ...['NO', 'N'].map(text => [text, { kind: 'no', number: null }]),
  ...['YES 14', 'YES14', 'Y #14', 'YES, 14', 'ＹＥＳ １４'].map(text => [
    text,
    { kind: 'yes', number: 14 },
  ]),
  ['NO 12', { kind: 'no', number: 12 }],
  ...[
    'STOP',
    'STOPALL',
    'UNSUBSCRIBE',
    'CANCEL',
    'END',
    'QUIT',
    'REVOKE',
    'OPTOUT',
    'OPT OUT',
  ].map(text => [text, { kind: 'stop' }]),
  ...['START', 'UNSTOP'].map(text => [text, { kind: 'start' }]),
  ...['HELP', 'INFO'].map(text => [text, { kind: 'help' }]),
  ['BALANCE', { kind: 'balance' }],
  ...['OK ALL', 'OKAY, ALL'].map(text => [
    text,
    { kind: 'ok', numbers: 'all' },
  ]),
  ...['OK 1 3', 'OK 1,3', 'OK 1 AND 3', 'OK 1 3 1'].map(text => [
    text,
    { kind: 'ok', numbers: [1, 3] },
  ]),
];

describe('parseReply', () => {
  it.each(MEANINGS)('reads %s', (text, meaning) => {
    expect(parseReply(text)).toEqual(meaning);
  });

  it('keeps the name in FREEZE and SICK', () => {
    expect(
      ['freeze Štěpán!', 'Sick  Mary Jo', 'FREEZE'].map(parseReply),
    ).toEqual([
      { kind: 'freeze', name: 'Štěpán' },
      { kind: 'sick', name: 'Mary Jo' },
      { kind: 'freeze', name: '' },
    ]);
  });

  it.each([
    '',
    'yesterday',
    'yes but not Ben',
    'not yet',
    'YES 11 12',
    'YES 7.00',
    'OK',
    'OK 1-3',
    'OK all but 2',
    'freezer',
    'stop it',
    '"YES"',
    '👍',
    'Liked “Reply YES to approve or NO to hold”',
  ])('decides nothing on %j', text =>
    expect(parseReply(text)).toEqual({ kind: 'unknown' }),
  );

  it('ignores case, outer spaces and end punctuation', () => {
    const runOf = (...units) =>
      fc.string({ unit: fc.constantFrom(...units), maxLength: 4 });
    const spaces = runOf(' ', '\n', '\t', '\u00a0', '\u200b', '\u200e');
    fc.assert(
      fc.property(
        fc
          .constantFrom(...MEANINGS)
          .chain(([text, meaning]) =>
            fc.tuple(fc.mixedCase(fc.constant(text)), fc.constant(meaning)),
          ),
        spaces,
        runOf('.', '!', '?', ',', '…', '。', '！'),
        spaces,
        ([text, meaning], before, marks, after) => {
          expect(parseReply(before + text + marks + after)).toEqual(meaning);
        },
      ),
      { numRuns: 1000 },
    );
  });

  it('decides nothing when a decision comes with any other word', () => {
    fc.assert(
      fc.property(
        fc.constantFrom('yes', 'y', 'no', 'n', 'ok all'),
        fc.stringMatching(/^[a-z]{1,12}$/),
        (decision, word) => {
          for (const text of [`${decision} ${word}`, `${word} ${decision}`]) {
            expect(['yes', 'no', 'ok']).not.toContain(parseReply(text).kind);
          }
        },
      ),
    );
  });

  it('takes no text that is longer than a command can be', () => {
    expect(parseReply(`OK ${'1 '.repeat(500_000)}`)).toEqual({
      kind: 'unknown',
    });
  });
});

test.each([
  ['ben', ['Ben']],
  ['benj', ['Benjamin']],
  ['stepan', ['Štěpán']],
  ["d'arcy", ['D’Arcy']],
  ['Jo', ['Jo Ann', 'Jo Beth']],
  ['jo beth.', ['Jo Beth']],
  ['b', []],
  ['', []],
])('the typed name %j means %j', (typed, meant) => {
  const children = [
    'Ben',
    'Benjamin',
    'Štěpán',
    'D’Arcy',
    'Jo Ann',
    'Jo Beth',
  ].map(displayName => ({ displayName }));
  expect(
    childrenNamed(typed, children).map(child => child.displayName),
  ).toEqual(meant);
});

test("Wednesday's list fits one text and stands for each waiting chore once", () => {
  const children = [...'abcdefghijkl'].map(id => ({
    id,
    displayName: id.repeat(40),
  }));
  const chore = fc.record({
    childId: fc.constantFrom(...children.map(({ id }) => id)),
    title: fc.constantFrom(
      'Dishes',
      '7',
      '__proto__',
      'x'.repeat(60),
      'y'.repeat(60),
    ),
    valueCents: fc.nat(2000),
  });
  fc.assert(
    fc.property(
      fc.array(chore, { minLength: 1, maxLength: 200, size: 'medium' }),
      chores => {
        const waiting = chores.map((one, index) => ({
          ...one,
          id: `i${index}`,
          revision: 1,
          dueDate: '2027-01-11',
        }));
        const { items, body } = choreList(children, waiting);
        const listed = items.flatMap(item =>
          item.instances.map(seen => seen.instanceId),
        );
        expect(listed.sort()).toEqual(waiting.map(({ id }) => id).sort());
        expect(body.match(/^\d+\. /gm)).toEqual(
          items.map((_, index) => `${index + 1}. `),
        );
        expect(items.length).toBeLessThanOrEqual(MAX_LISTED);
        expect(splitText(body)).toHaveLength(1);
      },
    ),
  );
});

test('a long text is split between lines, and loses none', () => {
  const body = Array.from(
    { length: 240 },
    (_, index) => `- request ${index}: YES ${index}`,
  ).join('\n');
  const parts = splitText(body);
  expect(parts.join('\n')).toBe(body);
  expect(Math.max(...parts.map(part => part.length))).toBeLessThanOrEqual(
    MAX_TEXT_LENGTH,
  );
});

test('a text has plain punctuation, and keeps the letters of a name', () => {
  expect(plainPunctuation('Štěpán’s “big” job – done…')).toBe(
    'Štěpán\'s "big" job - done...',
  );
});
