import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { countdown } from '../../../domain/payday/slips';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { PennyMark } from '../../components/PennyMark';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToday } from '../../hooks/useClock';
import { useFamily } from '../../hooks/useFamily';
import { useLatestPaySlips } from '../Payday/useLatestPaySlips';

/** The countdown as a small child counts: a moon for each night, and then the penny. */
export function Sleeps({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const slips = useLatestPaySlips(childId) ?? [];
  const { days } = countdown(useToday(), useFamily().nextBuild, slips);
  const words = t('home.sleeps', { count: days });
  return (
    <Card variant="tinted" accessibilityLabel={words}>
      <Row>
        <Stack grow gap="xxs">
          <Row wrap gap="none">
            {range(days).map(night => (
              <View key={night} testID="moon">
                <Icon name="weather-night" tone="primary" size={28} />
              </View>
            ))}
            {days === 0 && (
              <Icon name="party-popper" tone="primary" size={28} />
            )}
          </Row>
          <Text variant="label">{words}</Text>
        </Stack>
        <PennyMark size={52} />
      </Row>
    </Card>
  );
}
