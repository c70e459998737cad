import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { localTime } from '../../../domain/days';
import { useFamily } from '../../hooks/useFamily';
import { usePlatform } from '../../hooks/usePlatform';

function partOfDay(time: string) {
  if (time < '12:00') {
    return 'morning';
  }
  return time < '17:00' ? 'afternoon' : 'evening';
}

export function useGreeting(): string {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { utcOffsets } = useFamily();
  const part = useSyncExternalStore(clock.watch, () =>
    partOfDay(localTime(utcOffsets, clock.now())),
  );
  return t(`home.greeting.${part}`);
}
