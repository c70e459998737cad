import * as z from 'zod';
import { familyCollection, type RecordOf } from '../collections';
import { weekEndingOf, type Day } from '../days';
import { centsField, dayField, instantField, timeField } from '../fields';
import { actorField } from './family';

export const AGE_BANDS = ['5-7', '8-10', '11-13', '14-16'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

/** Each child does it, they take turns, or it goes to the first who claims it. */
export const SHARINGS = ['each', 'rotate', 'claim'] as const;

export const AWAY_REASONS = ['sick', 'holiday', 'otherHome'] as const;

/** What an instance copies from its chore, and keeps once it is ticked. */
const terms = {
  title: z.string(),
  icon: z.string(),
  valueCents: centsField,
  dueTime: timeField.nullable(),
  /** A tick approves it, with nobody as `decidedBy`. */
  trusted: z.boolean(),
};

export const Chores = familyCollection('chores', 'parents', {
  ...terms,
  familyId: z.string(),
  ageBand: z.enum(AGE_BANDS).nullable(),
  days: z.array(z.int()),
  /** The date of a one-off job, which has no `days`. */
  onceOn: dayField.nullable(),
  childIds: z.array(z.string()),
  sharing: z.enum(SHARINGS),
  active: z.boolean(),
  /** The day of its last edit. No instance is made for a day before it. */
  since: dayField,
});
export type Chore = RecordOf<typeof Chores>;

export const instanceId = (choreId: string, childId: string, day: Day) =>
  `${choreId}_${childId}_${day}`;

export const Instances = familyCollection('choreInstances', 'child', {
  ...terms,
  choreId: z.string(),
  childId: z.string(),
  dueDate: dayField,
  status: z.enum(['open', 'submitted', 'approved', 'rejected', 'missed']),
  /** Counts ticks, undos and decisions. Each names the revision that it was made on. */
  revision: z.int(),
  /** An open job that the child may claim. Until then it is neither due nor missed. */
  offered: z.boolean(),
  /** An open job that the child has taken, and may give back until it is ticked. */
  claimed: z.boolean(),
  /** A parent has rejected it, so it never approves itself again, whatever is undone. */
  sentBack: z.boolean(),
  note: z.string(),
  submittedBy: actorField.nullable(),
  /** The tick arrived after its day had ended, or after the chore had changed. */
  syncedLate: z.boolean(),
  decidedBy: actorField.nullable(),
  decidedAt: instantField.nullable(),
  reason: z.string(),
  /** The payday that has taken it. */
  paydayId: z.string().nullable(),
  /** When it first left `open`. Activity sorts by it. */
  createdAt: instantField.nullable(),
});
export type ChoreInstance = RecordOf<typeof Instances>;

/** What an instance was before it was changed or removed, for a tick that is still on its way. */
export const FormerInstances = familyCollection('formerInstances', 'server', {
  childId: z.string(),
  /** Oldest first. */
  versions: z.array(
    z.object({ until: instantField, instance: Instances.schema }),
  ),
  purgeAt: instantField,
});

export const chartId = (childId: string, day: Day) =>
  `${childId}_${weekEndingOf(day)}`;

/** A copy of one child's instances for one week, so that a screen reads one document for them all. */
export const Charts = familyCollection('charts', 'child', {
  childId: z.string(),
  weekEnding: dayField,
  /** By instance id. Null marks one that was removed. */
  cells: z.record(z.string(), Instances.schema.nullable()).optional(),
  away: z.record(dayField, z.boolean()).optional(),
  /** The child's streak as the week began. */
  streakBefore: z.int().optional(),
});
/** Its parts are merged in without a read, so any of them may be missing. */
export type Chart = RecordOf<typeof Charts>;

export const AwaySpells = familyCollection('awaySpells', 'parents', {
  /** Null for the whole family. */
  childId: z.string().nullable(),
  reason: z.enum(AWAY_REASONS),
  firstDay: dayField,
  lastDay: dayField,
  /** If it is after `lastDay`, the stay comes round every two weeks until then. */
  endsOn: dayField,
});
export type AwaySpell = RecordOf<typeof AwaySpells>;

export const PLAN_ID = 'plan';

export const ChorePlans = familyCollection('chorePlans', 'server', {
  /** The last day whose instances have been made. */
  through: dayField,
});

/** Has its chore's id. It is kept off the instances, which must not name a sibling. */
export const Rotas = familyCollection('rotas', 'server', {
  /** Oldest first. */
  turns: z.array(z.object({ day: dayField, childId: z.string() })),
});
export type Turn = RecordOf<typeof Rotas>['turns'][number];
