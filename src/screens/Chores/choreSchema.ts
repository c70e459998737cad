import * as z from 'zod';
import {
  choreFields,
  choreValueField,
  hasDays,
} from '../../../domain/calls/chores';
import type { Day } from '../../../domain/days';
import { typedAmount } from '../../../domain/fields';
import { plainAmount } from '../../../domain/money';
import type { Chore } from '../../../domain/records/chores';
import { EVERY_DAY } from './suggestions';

export const REPEATS = ['daily', 'chosen', 'once'] as const;

/** A hidden field keeps what was entered in it, in case the parent switches back. */
export interface TypedChore
  extends Pick<
    Chore,
    'title' | 'icon' | 'ageBand' | 'days' | 'childIds' | 'sharing' | 'trusted'
  > {
  valueCents: string;
  repeat: (typeof REPEATS)[number];
  onceOn: Day;
  timed: boolean;
  dueTime: string;
}

/** One child has nobody to take turns with. */
export const sharingOf = ({
  sharing,
  childIds,
}: Pick<Chore, 'sharing' | 'childIds'>) =>
  sharing === 'rotate' && childIds.length < 2 ? 'each' : sharing;

const checked = z
  .object({ ...choreFields, valueCents: typedAmount(choreValueField) })
  .check(hasDays);
export type CheckedChore = z.output<typeof checked>;

export const choreSchema = z
  .custom<TypedChore>()
  .transform(
    (typed): z.input<typeof checked> => ({
      ...typed,
      days: typed.repeat === 'daily' ? EVERY_DAY : typed.days,
      onceOn: typed.repeat === 'once' ? typed.onceOn : null,
      dueTime: typed.timed ? typed.dueTime : null,
      sharing: sharingOf(typed),
    }),
  )
  .pipe(checked);

export const blankChore = (today: Day, childIds: string[]): TypedChore => ({
  title: '',
  icon: 'broom',
  valueCents: '',
  ageBand: null,
  repeat: 'daily',
  days: [],
  onceOn: today,
  childIds,
  sharing: 'each',
  timed: false,
  dueTime: '18:00',
  trusted: false,
});

export function typedChore(today: Day, chore: Chore): TypedChore {
  const blank = blankChore(today, []);
  const weekly = chore.days.length === EVERY_DAY.length ? 'daily' : 'chosen';
  return {
    ...chore,
    valueCents: plainAmount(chore.valueCents),
    repeat: chore.onceOn ? 'once' : weekly,
    onceOn: chore.onceOn ?? blank.onceOn,
    timed: chore.dueTime !== null,
    dueTime: chore.dueTime ?? blank.dueTime,
  };
}
