import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { isUnopened } from '../../../domain/payday/slips';
import { useLatestPaySlips } from './useLatestPaySlips';

/** Invites a child to open a pay slip that they have not seen. */
export function NewPaySlip({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const slip = useLatestPaySlips(childId)?.find(isUnopened);
  if (!slip) {
    return null;
  }
  const { paydayId, totalCents } = slip;
  return (
    <Card
      variant="tinted"
      tone="emerald"
      onPress={() => navigation.navigate('PaySlip', { childId, paydayId })}
    >
      <Row>
        <Icon name="party-popper" tone="emerald" size={40} />
        <Stack grow gap="xxs">
          <Text variant="heading" tone="emerald">
            {t('payday.slip.new', { totalCents })}
          </Text>
          <Text variant="small">{t('payday.slip.open')}</Text>
        </Stack>
        <Icon name="chevron-right" tone="emerald" />
      </Row>
    </Card>
  );
}
