import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFamily } from '../../hooks/useFamily';
import { useOnline } from '../../hooks/useOnline';
import { useForecast } from './useForecast';

const PAYDAYS_A_YEAR = 52;

/** How far the family balance reaches. It belongs under the amount. */
export function FundingForecast() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friday = useFamily().nextBuild;
  const online = useOnline();
  const { shortCents = 0, paydays = 0, isBuilt } = useForecast() ?? {};
  if (shortCents > 0) {
    return (
      <Banner
        variant="warn"
        text={t(`payday.forecast.${isBuilt ? 'isShort' : 'willBeShort'}`, {
          shortCents,
          friday,
        })}
        action={{
          label: t('payday.forecast.topUp'),
          disabled: !online,
          onPress: () =>
            navigation.navigate('Fund', { amountCents: shortCents }),
        }}
      />
    );
  }
  return paydays === 0 ? null : (
    <Row gap="sm">
      <Icon name="calendar-check" size={20} tone="primary" />
      <Text variant="label">
        {paydays > PAYDAYS_A_YEAR
          ? t('payday.forecast.coversYear')
          : t('payday.forecast.covers', { count: paydays })}
      </Text>
    </Row>
  );
}
