export const MAX_CHORES = 150;
export const MAX_CHORES_PER_CHILD = 50;
/** A deleted chore leaves marks in the week's chart, which must stay one document. */
export const MAX_NEW_CHORES_DAILY = 200;
export const MAX_CHORE_CENTS = 2000;
export const MAX_TITLE_LENGTH = 60;
export const MAX_NOTE_LENGTH = 200;

export const DAYS_AHEAD = 7;
/** How long after its day a tick made offline still counts. */
export const LATE_TICK_DAYS = 7;
/** Past this many ticks, undos and decisions on one instance, a child can change it no more. */
export const MAX_REVISIONS = 40;
export const MAX_QUEUED_TICKS = 400;
/** The most chores that Approvals lists, and that one call decides. */
export const MAX_DECISIONS = 200;

export const MAX_AWAY_SPELLS = 40;
export const MAX_EXCUSED_DAYS = 28;
export const MAX_AWAY_DAYS_AHEAD = 730;

export const REMINDER_MINUTES = 15;
