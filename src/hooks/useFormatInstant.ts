import { localDay, localTime } from '../../domain/days';
import { formatClockTime, formatRelativeDay } from '../i18n/dates';
import { useToday } from './useClock';
import { useFamily } from './useFamily';

/** "Yesterday, 8:30 PM" on the family's clocks, or the time alone if it is today. */
export function useFormatInstant() {
  const { utcOffsets } = useFamily();
  const today = useToday();
  return (instant: number) => {
    const day = localDay(utcOffsets, instant);
    const time = formatClockTime(localTime(utcOffsets, instant));
    return day === today ? time : `${formatRelativeDay(day, today)}, ${time}`;
  };
}
