import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon, storedIcon } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useGoalProgress } from './useGoalProgress';

interface Props {
  childId: string;
  /** A large picture, for a child who goes by it alone. */
  large?: boolean;
}

/** The goal that Save is filling now, for Child Home. A child without goals sees nothing. */
export function NextGoal({ childId, large }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goals = useGoalProgress(childId).data?.goals ?? [];
  const next = goals.find(({ reached }) => !reached) ?? goals.at(-1);
  if (!next) {
    return null;
  }
  const { savedCents, reached } = next;
  const { name, icon, targetCents } = next.goal;
  return (
    <Card onPress={() => navigation.navigate('Goals', { childId })}>
      <Row>
        <IconBadge
          icon={storedIcon(icon)}
          tone="emerald"
          size={large ? 76 : 48}
        />
        <Stack grow gap="xs">
          <Text variant="strong">{name}</Text>
          <ProgressBar label={name} value={savedCents} max={targetCents} />
          <Text variant="caption" muted>
            {reached
              ? t('goals.reached')
              : t('goals.savedOf', { savedCents, targetCents })}
          </Text>
        </Stack>
        {reached ? (
          <Icon name="party-popper" tone="emerald" size={32} />
        ) : (
          <Icon name="chevron-right" />
        )}
      </Row>
    </Card>
  );
}
