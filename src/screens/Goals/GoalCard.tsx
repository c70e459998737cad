import { useTranslation } from 'react-i18next';
import type { GoalProgress } from '../../../domain/goals';
import { Card } from '../../components/Card';
import { Icon, storedIcon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';

interface Props {
  progress: GoalProgress;
  /** How long it is likely to take, in words. */
  outlook?: string;
  onPress?(): void;
}

export function GoalCard({ progress, outlook, onPress }: Props) {
  const { t } = useTranslation();
  const { goal, savedCents, reached } = progress;
  const { name, icon, targetCents } = goal;
  return (
    <Card onPress={onPress}>
      <Row>
        <IconBadge
          icon={storedIcon(icon)}
          tone="emerald"
          size={56}
          shape="tile"
        />
        <Stack grow gap="xxs">
          <Text variant="heading">{name}</Text>
          <Text variant="small" muted>
            {t('goals.savedOf', { savedCents, targetCents })}
          </Text>
        </Stack>
        {onPress && <Icon name="dots-vertical" />}
      </Row>
      <ProgressBar label={name} value={savedCents} max={targetCents} />
      {reached ? (
        <Tag tone="emerald" icon="party-popper" label={t('goals.reached')} />
      ) : (
        <Row wrap gap="xs" justify="space-between">
          <Text variant="label">
            {t('goals.toGo', { leftCents: targetCents - savedCents })}
          </Text>
          {outlook ? (
            <Tag tone="indigo" icon="calendar-clock" label={outlook} />
          ) : null}
        </Row>
      )}
    </Card>
  );
}
