import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowContent } from '../../components/RowContent';
import { Text } from '../../components/Text';
import { useWaiting } from './useWaiting';

export function WaitingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const waiting = useWaiting();
  if (!waiting) {
    return null;
  }
  if (waiting.total === 0) {
    return (
      <Row gap="sm" justify="center">
        <Icon name="check-circle" tone="emerald" size={20} />
        <Text variant="small" muted>
          {t('home.waiting.none')}
        </Text>
      </Row>
    );
  }
  const counts = waiting.kinds.map(({ kind, count }) =>
    t(`home.waiting.${kind}`, { count }),
  );
  return (
    <Card
      variant="tinted"
      tone="amber"
      onPress={() => navigation.navigate('ParentTabs', { screen: 'Approvals' })}
    >
      <RowContent
        dense
        leading={<Icon name="check-decagram" tone="amber" size={36} />}
        title={t('home.waiting.title')}
        description={counts.join(' · ')}
        end={<Icon name="chevron-right" tone="amber" />}
      />
    </Card>
  );
}
