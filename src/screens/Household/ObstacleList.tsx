import { useTranslation } from 'react-i18next';
import type { Obstacle } from '../../../domain/household/obstacles';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { ObstacleRow } from './ObstacleRow';

interface Props {
  title: string;
  obstacles: Obstacle[];
}

export function ObstacleList({ title, obstacles }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={title}>
      <Card variant="list" accessibilityLabel={title}>
        {obstacles.length === 0 && (
          <ListRow
            icon="check-circle"
            tone="emerald"
            title={t('household.leaving.clear')}
          />
        )}
        {obstacles.map(obstacle => (
          <ObstacleRow key={obstacle.kind} obstacle={obstacle} />
        ))}
      </Card>
    </Section>
  );
}
