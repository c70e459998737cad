import { useTranslation } from 'react-i18next';
import { countdown } from '../../../domain/payday/slips';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { RowContent } from '../../components/RowContent';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useChild, useFamily } from '../../hooks/useFamily';
import { useLatestPaySlips } from './useLatestPaySlips';

const WEEK = 7;

export function PaydayCountdown({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const slips = useLatestPaySlips(childId) ?? [];
  const { friday, days, built } = countdown(
    useToday(),
    useFamily().nextBuild,
    slips,
  );
  const isFirst = useChild(childId).data?.firstPayday === friday;
  const title =
    days === 0
      ? t('payday.countdown.today')
      : t('payday.countdown.days', { count: days });
  const detail = built
    ? t(`payday.countdown.${days === 0 ? 'waiting' : 'ready'}`, {
        totalCents: built.totalCents,
      })
    : t(`payday.countdown.${isFirst ? 'first' : 'on'}`, { friday });
  return (
    <Card variant="list">
      <RowContent icon="calendar-star" tone="primary" title={title}>
        <Stack gap="sm">
          <Text variant="caption" muted>
            {detail}
          </Text>
          <ProgressBar
            value={WEEK - days}
            max={WEEK}
            tone="primary"
            label={t('payday.countdown.week')}
          />
        </Stack>
      </RowContent>
    </Card>
  );
}
