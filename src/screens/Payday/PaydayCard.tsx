import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { IconBadge } from '../../components/IconBadge';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useChildren } from '../../hooks/useFamily';
import { formatDay } from '../../i18n/dates';
import { LateEarnings } from './LateEarnings';
import { PaydayAction } from './PaydayAction';
import { PaydayStanding } from './PaydayStanding';

export function PaydayCard(props: ComponentProps<typeof PaydayAction>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useChildren().data;
  const { payday } = props;
  const friday = payday.weekEnding;
  return (
    <Card accessibilityLabel={t('payday.named', { friday })}>
      <Row>
        <IconBadge icon="cash-multiple" />
        <Stack grow>
          <Text variant="strong">{formatDay(friday)}</Text>
        </Stack>
        <Button
          variant="quiet"
          compact
          flush
          label={t('payday.review')}
          onPress={() =>
            navigation.navigate('PaydayPreview', { paydayId: payday.id })
          }
        />
      </Row>
      {payday.shares.map(({ childId, totalCents }) => (
        <DetailRow
          key={childId}
          label={children?.find(({ id }) => id === childId)?.displayName ?? ''}
          value={<Amount cents={totalCents} />}
        />
      ))}
      <PaydayStanding payday={payday} />
      <PaydayAction {...props} />
      {payday.status === 'pending' && <LateEarnings payday={payday} />}
    </Card>
  );
}
