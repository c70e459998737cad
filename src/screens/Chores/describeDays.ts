import { t } from 'i18next';
import { weekdayName } from '../../i18n/dates';
import { EVERY_DAY, SCHOOL_DAYS, SCHOOL_NIGHTS } from './suggestions';

/** "Every day", "Weekdays" or "Tue, Sat". */
export function describeDays(days: readonly number[]) {
  const inOrder = EVERY_DAY.filter(day => days.includes(day));
  switch (String(inOrder)) {
    case String(EVERY_DAY):
      return t('chores.repeat.daily');
    case String(SCHOOL_DAYS):
      return t('chores.repeat.weekdays');
    case String(SCHOOL_NIGHTS):
      return t('chores.repeat.schoolNights');
    default:
      return inOrder.map(day => weekdayName(day, 'short')).join(', ');
  }
}
