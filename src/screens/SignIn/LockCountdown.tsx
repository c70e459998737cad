import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { usePlatform } from '../../hooks/usePlatform';

const SECOND = 1000;

/** "14:05" */
const minutesAndSeconds = (seconds: number) =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;

interface Props {
  until: number;
  /** The time is up, or the child says that a parent has lifted the lock. The server has the last word. */
  onOver(): void;
}

export function LockCountdown({ until, onOver }: Props) {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const [now, setNow] = useState(() => clock.now());
  const tick = useEffectEvent(() =>
    clock.now() < until ? setNow(clock.now()) : onOver(),
  );
  useEffect(() => {
    const timer = setInterval(() => tick(), SECOND);
    return () => clearInterval(timer);
  }, []);
  return (
    <EmptyState
      announced
      icon="lock-clock"
      tone="amber"
      title={t('signIn.lock.title')}
      hint={t('signIn.lock.hint')}
    >
      <Text role="timer" variant="display" tone="amber">
        {minutesAndSeconds(Math.ceil((until - now) / SECOND))}
      </Text>
      <Button
        variant="secondary"
        label={t('signIn.lock.lifted')}
        onPress={onOver}
      />
    </EmptyState>
  );
}
