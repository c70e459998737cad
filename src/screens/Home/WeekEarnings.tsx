import { useTranslation } from 'react-i18next';
import type { weekTally } from '../../../domain/chores/tally';
import { Amount } from '../../components/Amount';
import { DetailRow } from '../../components/DetailRow';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useSession } from '../../hooks/useSession';

/** What a child's chores have earned from Saturday to Friday, and what is still to come. */
export function WeekEarnings({
  earnedCents,
  laterCents,
  waitingCents,
}: ReturnType<typeof weekTally>) {
  const { t } = useTranslation();
  const { role } = useSession();
  return (
    <Stack gap="xxs">
      <DetailRow
        label={t('home.week.earned')}
        value={<Amount cents={earnedCents} variant="title" tone="emerald" />}
      />
      {laterCents > 0 && (
        <Text variant="caption" muted>
          {t('home.week.later', { laterCents })}
        </Text>
      )}
      {waitingCents > 0 && (
        <Text variant="caption" tone="amber">
          {t(`home.week.waiting.${role}`, { waitingCents })}
        </Text>
      )}
    </Stack>
  );
}
