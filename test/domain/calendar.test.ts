import fc from 'fast-check';
import {
  addDays,
  ageOn,
  DAY,
  daysOfWeek,
  instantOf,
  localDay,
  localTime,
  weekdayOf,
  weekEndingOf,
} from '../../domain/days';
import { paydayTimes, utcOffsetsOf } from '../../domain/zones';

const NEW_YORK = 'America/New_York';
const ZONES = [
  NEW_YORK,
  'Pacific/Honolulu',
  'America/St_Johns',
  'America/Santiago',
  'America/Havana',
  'Africa/Cairo',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
];
const [FIRST, LAST] = ['2027-01-01', '2029-01-01'].map(Date.parse);
const offsetsOf = Object.fromEntries(
  ZONES.map(zone => [
    zone,
    utcOffsetsOf(zone, FIRST - 9 * DAY, LAST + 9 * DAY),
  ]),
);

const anyZone = fc.constantFrom(...ZONES);
const changes = Object.values(offsetsOf).flatMap(offsets =>
  offsets.slice(1).map(({ from }) => from),
);
const anyInstant = fc.oneof(
  fc.integer({ min: FIRST, max: LAST }),
  fc
    .constantFrom(...changes)
    .chain(change => fc.integer({ min: change - DAY, max: change + DAY })),
);
const iso = instant => new Date(instant).toISOString().slice(0, 16);

describe('ageOn', () => {
  it.each([
    ['2017-06-15', '2027-06-14', 9],
    ['2017-06-15', '2027-06-15', 10],
    ['2020-02-29', '2027-02-28', 6],
    ['2020-02-29', '2027-03-01', 7],
    ['2020-02-29', '2028-02-29', 8],
  ])('born %s, on %s is %i', (birthDate, day, age) => {
    expect(ageOn(birthDate, day)).toBe(age);
  });
});

describe('paydayTimes', () => {
  it('texts on Thursday, posts as Friday begins and expires as it ends', () => {
    expect(
      Object.values(paydayTimes('2027-01-15', NEW_YORK, '08:00')).map(iso),
    ).toEqual(['2027-01-14T13:00', '2027-01-15T05:00', '2027-01-16T05:00']);
  });

  it('keeps the local text time when the clocks go forward', () => {
    const textAt = friday => iso(paydayTimes(friday, NEW_YORK, '08:00').textAt);
    expect(textAt('2027-03-12')).toBe('2027-03-11T13:00');
    expect(textAt('2027-03-19')).toBe('2027-03-18T12:00');
  });

  it('puts each of its times on the right local day, in every zone', () => {
    fc.assert(
      fc.property(anyZone, anyInstant, (zone, instant) => {
        const dayAt = at => localDay(offsetsOf[zone], at);
        const friday = weekEndingOf(dayAt(instant));
        const { textAt, postAt, expiresAt } = paydayTimes(
          friday,
          zone,
          '23:59',
        );
        expect(
          [textAt, postAt - 1, postAt, expiresAt - 1, expiresAt].map(dayAt),
        ).toEqual([-1, -1, 0, 0, 1].map(count => addDays(friday, count)));
      }),
    );
  });
});

describe('the published offsets', () => {
  it('give the day and time that Intl gives', () => {
    fc.assert(
      fc.property(anyZone, anyInstant, (timeZone, instant) => {
        const offsets = offsetsOf[timeZone];
        expect(
          `${localDay(offsets, instant)} ${localTime(offsets, instant)}`,
        ).toBe(
          new Date(instant).toLocaleString('sv', { timeZone }).slice(0, 16),
        );
      }),
      { numRuns: 500 },
    );
  });

  it('give 7 November 2027 its 25 hours in New York', () => {
    const start = day => iso(instantOf(offsetsOf[NEW_YORK], day, '00:00'));
    expect(start('2027-11-07')).toBe('2027-11-07T04:00');
    expect(start('2027-11-08')).toBe('2027-11-08T05:00');
  });

  it('read a time that does not exist as the next that does, and a repeated one as the first', () => {
    const at = (day, time) => iso(instantOf(offsetsOf[NEW_YORK], day, time));
    expect(at('2027-03-14', '02:30')).toBe('2027-03-14T07:00');
    expect(at('2027-11-07', '01:30')).toBe('2027-11-07T05:30');
  });
});

it('puts every day in one week that runs from Saturday to Friday', () => {
  fc.assert(
    fc.property(fc.nat(4000), count => {
      const day = addDays('2024-01-01', count);
      const week = daysOfWeek(weekEndingOf(day));
      expect(week).toContain(day);
      expect(week.map(weekdayOf)).toEqual([6, 0, 1, 2, 3, 4, 5]);
    }),
  );
});
