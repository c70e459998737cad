import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { Report } from './useReport';

export function StreakCard({ current, best }: Report['streaks']) {
  const { t } = useTranslation();
  return (
    <Card variant="tinted" tone="amber">
      <Row>
        <Icon name="fire" tone="amber" size={48} />
        <Stack grow gap="xxs">
          <Text variant="title" tone="amber">
            {t('report.streak.days', { count: current })}
          </Text>
          <Text variant="small">
            {best > current
              ? t('report.streak.best', { count: best })
              : t('report.streak.hint')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}
