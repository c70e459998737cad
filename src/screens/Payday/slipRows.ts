import { compact, groupBy } from 'es-toolkit';
import { t } from 'i18next';
import { valueOf } from '../../../domain/chores/tally';
import type {
  PaydayLine,
  Rollover,
  SlipChore,
} from '../../../domain/records/payday';
import { storedIcon, type IconName } from '../../components/Icon';
import { formatMonthDay } from '../../i18n/dates';
import type { Tone } from '../../theme/tones';
import { pictureOf } from '../Chores/choreIcons';

export interface SlipRow {
  id: string;
  icon: IconName;
  tone: Tone;
  title: string;
  description?: string;
  cents: number;
}

type Chore = SlipChore & { rolledOver?: Rollover | null };

/** The days of one chore share a row, unless its value or its reason for rolling over differs. */
export const choreRows = (chores: Chore[], tone?: Tone): SlipRow[] =>
  Object.values(
    groupBy(chores, one => `${one.rolledOver} ${one.valueCents} ${one.title}`),
  ).flatMap(alike =>
    alike.slice(0, 1).map(({ id, icon, title, valueCents, rolledOver }) => ({
      id,
      icon: storedIcon(icon),
      tone: tone ?? pictureOf({ icon }).tone ?? 'primary',
      title,
      description: compact([
        t('payday.slip.days', {
          count: alike.length,
          valueCents,
          days: alike.map(({ dueDate }) => formatMonthDay(dueDate)).join(', '),
        }),
        rolledOver && t(`payday.slip.rolledOver.${rolledOver}`),
      ]).join('\n'),
      cents: valueOf(alike),
    })),
  );

/** They add up to the slip's total. */
export function earnedRows(slip: PaydayLine): SlipRow[] {
  const { saveCents, basisPoints } = slip.interestOn;
  const allowance: SlipRow = {
    id: 'allowance',
    icon: 'calendar-check',
    tone: 'primary',
    title: t('payday.line.allowance'),
    cents: slip.allowanceCents,
  };
  const bonuses = slip.bonuses.map(
    ({ id, message, amountCents }): SlipRow => ({
      id,
      icon: 'star',
      tone: 'amber',
      title: t('payday.slip.bonus'),
      description: message,
      cents: amountCents,
    }),
  );
  const interest: SlipRow = {
    id: 'interest',
    icon: 'sprout',
    tone: 'emerald',
    title: t('payday.interest.title'),
    description: t('payday.slip.share', {
      percent: basisPoints / 100,
      totalCents: saveCents,
    }),
    cents: slip.interestCents,
  };
  return compact([
    allowance.cents > 0 && allowance,
    ...choreRows(slip.chores),
    ...bonuses,
    basisPoints > 0 && interest,
  ]);
}
