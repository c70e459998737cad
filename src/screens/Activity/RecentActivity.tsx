import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { EventCard } from './EventCard';
import { useFeed } from './useFeed';

const ROWS = 5;

/** For parents. */
export function RecentActivity({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeAll = () =>
    navigation.navigate(
      'ParentTabs',
      { screen: 'Activity', params: { childId } },
      { pop: true },
    );
  return (
    <Section
      title={t('activity.recent.title')}
      action={{
        label: t('activity.recent.all'),
        accessibilityLabel: t('activity.recent.allLabel'),
        onPress: seeAll,
      }}
    >
      <Loaded live={useFeed({ childId, topic: 'everything' }, ROWS)}>
        {events =>
          events.length > 0 ? (
            <EventCard events={events} />
          ) : (
            <Card variant="list">
              <ListRow
                icon="history"
                tone="neutral"
                title={t('activity.empty.title')}
                description={t('activity.empty.hint')}
              />
            </Card>
          )
        }
      </Loaded>
    </Section>
  );
}
