import * as z from 'zod';
import { AWAY_CYCLE_DAYS } from '../chores/away';
import {
  MAX_CHORE_CENTS,
  MAX_DECISIONS,
  MAX_NOTE_LENGTH,
  MAX_REVISIONS,
  MAX_TITLE_LENGTH,
} from '../chores/limits';
import { daysBetween } from '../days';
import {
  amountField,
  dayField,
  idField,
  instantField,
  noteField,
  operationIdField,
  textField,
  timeField,
} from '../fields';
import { MAX_CHILDREN } from '../queries/family';
import { AGE_BANDS, AWAY_REASONS, SHARINGS } from '../records/chores';
import { cause, type Cause } from '../refusal';
import { CHILD, defineCalls, PARENTS, returns } from './define';

const setOf = <T extends z.ZodType>(item: T, max: number) =>
  z
    .array(item)
    .max(max, cause('tooMany', { max }))
    .overwrite(items => [...new Set(items)]);

export const choreValueField = amountField(0, MAX_CHORE_CENTS);
const choreNoteField = noteField(MAX_NOTE_LENGTH);

export const choreFields = {
  title: textField(MAX_TITLE_LENGTH),
  icon: z.string().regex(/^[a-z0-9-]{1,40}$/),
  valueCents: choreValueField,
  ageBand: z.enum(AGE_BANDS).nullable().default(null),
  days: setOf(z.int().min(0).max(6), 7),
  onceOn: dayField.nullable().default(null),
  childIds: setOf(idField, MAX_CHILDREN).min(1, cause('choreNeedsChild')),
  sharing: z.enum(SHARINGS).default('each'),
  dueTime: timeField.nullable().default(null),
  trusted: z.boolean().default(false),
};

/** A chore falls on weekdays or on one date. */
export const hasDays = z.refine<{ days: number[]; onceOn: string | null }>(
  ({ days, onceOn }) => onceOn !== null || days.length > 0,
  { error: cause('choreNeedsDay'), path: ['days'] },
);

export const awayFields = {
  childId: idField.nullable(),
  reason: z.enum(AWAY_REASONS),
  firstDay: dayField,
  lastDay: dayField,
  repeatUntil: dayField.nullable().default(null),
};
export type AwayInput = z.output<z.ZodObject<typeof awayFields>>;

export const awayChecks = [
  z.refine<AwayInput>(({ firstDay, lastDay }) => lastDay >= firstDay, {
    error: cause('awayEndsFirst'),
    path: ['lastDay'],
  }),
  z.refine<AwayInput>(
    ({ firstDay, lastDay, repeatUntil }) =>
      !repeatUntil || daysBetween(firstDay, lastDay) < AWAY_CYCLE_DAYS - 1,
    { error: cause('awayStayTooLong'), path: ['lastDay'] },
  ),
  z.refine<AwayInput>(
    ({ lastDay, repeatUntil }) => !repeatUntil || repeatUntil > lastDay,
    { error: cause('awayRepeatEndsFirst'), path: ['repeatUntil'] },
  ),
];

const revisionField = z.int().nonnegative();

const ownInstance = {
  childId: idField,
  instanceId: idField,
  revision: revisionField.max(MAX_REVISIONS, cause('choreChangedTooOften')),
};

export const choresCalls = defineCalls({
  createChore: {
    roles: PARENTS,
    input: z
      .strictObject({ operationId: operationIdField, ...choreFields })
      .check(hasDays),
    result: returns<{ choreId: string }>(),
    refusals: [
      'choreDatePassed',
      'tooManyChores',
      'tooManyChoresForChild',
      'tooOften',
    ],
  },
  editChore: {
    roles: PARENTS,
    input: z.strictObject({ choreId: idField, ...choreFields }).check(hasDays),
    result: returns(),
    refusals: ['choreDatePassed', 'tooManyChoresForChild'],
  },
  deleteChore: {
    roles: PARENTS,
    input: z.strictObject({ choreId: idField }),
    result: returns(),
    refusals: [],
  },
  /** Safe to repeat without an operation id, because it names the revision that it was made on. */
  tickChore: {
    roles: CHILD,
    input: z.strictObject({
      ...ownInstance,
      note: choreNoteField,
      tickedAt: instantField,
    }),
    result: returns(),
    refusals: [
      'choreGone',
      'choreNotDue',
      'choreDayOver',
      'choreChanged',
      'tickTooOld',
      'jobNotClaimed',
    ],
  },
  /** Adds to a tick that a parent has yet to decide. */
  noteChore: {
    roles: CHILD,
    input: z.strictObject({ ...ownInstance, note: choreNoteField }),
    result: returns(),
    refusals: ['choreApproved', 'choreRejected', 'choreInPayday'],
  },
  undoTick: {
    roles: CHILD,
    input: z.strictObject(ownInstance),
    result: returns(),
    refusals: ['choreApproved', 'choreRejected', 'choreInPayday'],
  },
  claimJob: {
    roles: CHILD,
    input: z.strictObject({
      childId: idField,
      instanceId: idField,
      /** False gives the job back. */
      wanted: z.boolean().default(true),
    }),
    result: returns(),
    refusals: ['jobGone', 'choreNotDue', 'choreChanged'],
  },
  /** Decides those that it can, and is refused only if that is none of them. */
  decideChores: {
    roles: PARENTS,
    input: z.strictObject({
      instances: z
        .array(z.strictObject({ instanceId: idField, revision: revisionField }))
        .min(1)
        .max(MAX_DECISIONS, cause('tooMany', { max: MAX_DECISIONS })),
      verdict: z.enum(['approved', 'rejected']),
      reason: choreNoteField.default(''),
    }),
    result: returns<{ skipped: { instanceId: string; cause: Cause }[] }>(),
    refusals: [
      'choreApproved',
      'choreRejected',
      'choreChanged',
      'choreInPayday',
      'choreNotDue',
    ],
  },
  markAway: {
    roles: PARENTS,
    input: z
      .strictObject({ operationId: operationIdField, ...awayFields })
      .check(...awayChecks),
    result: returns<{ spellId: string }>(),
    refusals: ['awayTooEarly', 'awayTooFar', 'tooManyAwaySpells'],
  },
  endAway: {
    roles: PARENTS,
    input: z.strictObject({ spellId: idField }),
    result: returns(),
    refusals: [],
  },
});
