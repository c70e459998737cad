import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Child } from '../../../domain/records/family';
import { Card } from '../../components/Card';
import { ChildAvatar, useChildTone } from '../../components/ChildAvatar';
import { Icon } from '../../components/Icon';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useWeekTally } from '../../hooks/useWeekTally';
import { StreakTag } from '../Chores/StreakTag';
import { WeekEarnings } from './WeekEarnings';

export function ChildCard({ child: { id, displayName } }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const week = useWeekTally(id).data;
  const tone = useChildTone(id);
  return (
    <Card
      variant="edged"
      tone={tone}
      onPress={() => navigation.navigate('ChildDetail', { childId: id })}
    >
      <Row>
        <ChildAvatar id={id} name={displayName} size={60} />
        <Stack grow gap="xxs">
          <Text variant="title" numberOfLines={1}>
            {displayName}
          </Text>
          {week && (
            <Row wrap gap="sm">
              <Text variant="small" muted>
                {t('home.week.done', { done: week.done, count: week.total })}
              </Text>
              <StreakTag days={week.streak} />
            </Row>
          )}
        </Stack>
        <Icon name="chevron-right" />
      </Row>
      {week && week.total > 0 && (
        <ProgressBar
          label={t('home.week.progress')}
          tone={tone}
          value={week.done}
          max={week.total}
        />
      )}
      {week && <WeekEarnings {...week} />}
    </Card>
  );
}
