import { sortBy, uniqBy } from 'es-toolkit';
import { casesOf, COLLECTIONS, FIELD_CASES } from './support/cases';
import { openDatabase, RULES } from './support/database';

const database = openDatabase('demo-loosened-rules');
const source = RULES.replace(/\/\/.*/g, '');

/** Each way to loosen the rules: what to find, and what could stand in its place. */
const LOOSENINGS = [
  // One condition of a rule, or of a function, always holds.
  [/(?<=(?:\bif|\breturn|&&) )[^&;]+?(?=\s+&&|;)/g, () => 'true'],
  [/(?<=allow )(get|read)(?=:)/g, acts => `${acts}, delete`],
  [/(?<=allow )(get|read|delete)(?=:)/g, acts => `${acts}, update`],
  [/(?<=<=? )\d+/g, bound => Number(bound) + 1],
  [/(?<=>= )-?\d+/g, bound => Number(bound) - 1],
  [/(?<=\[1-)\d(?=\])|(?<=\{1,)\d+/g, bound => Number(bound) + 1],
];

const variants = LOOSENINGS.flatMap(([pattern, loosen]) =>
  [...source.matchAll(pattern)].map(({ 0: found, index }) => ({
    index,
    line: source.slice(0, index).split('\n').length,
    found: found.split('\n')[0],
    instead: loosen(found),
    rules:
      source.slice(0, index) +
      loosen(found) +
      source.slice(index + found.length),
  })),
);

const hasOwnRule = ({ name }) => source.includes(`match /${name}/`);

/** The access test's refusals that bear on the rules at one place, the likeliest first. */
function refusalsAt(index) {
  const [, block] = [
    ...source.slice(0, index).matchAll(/match \/(\S+?)\//g),
  ].at(-1);
  const collections = uniqBy(COLLECTIONS, one =>
    hasOwnRule(one) ? one.name : one.readers,
  );
  return sortBy(
    [...collections.flatMap(casesOf), ...FIELD_CASES].filter(
      ({ allowed }) => !allowed,
    ),
    [
      ({ path }) => !path.endsWith(block),
      ({ who }) => who !== 'the child',
      ({ act }) => act,
    ],
  );
}

async function firstBreach(attempts) {
  for (const attempt of attempts) {
    if (await database.isAllowed(attempt)) {
      await database.undo(attempt);
      return attempt;
    }
  }
}

beforeAll(database.fill);

test.each(variants)(
  'a test fails if line $line has $instead for $found',
  async ({ rules, index }) => {
    await database.load(rules);
    expect(await firstBreach(refusalsAt(index))).toBeDefined();
  },
);
