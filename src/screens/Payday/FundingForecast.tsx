import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { useFamily } from '../../hooks/useFamily';
import { useForecast } from './useForecast';

const PAYDAYS_A_YEAR = 52;

/** How far the family balance reaches. It belongs under the amount and its Fund button. */
export function FundingForecast() {
  const { t } = useTranslation();
  const friday = useFamily().nextBuild;
  const { shortCents = 0, paydays = 0, isBuilt } = useForecast() ?? {};
  if (shortCents > 0) {
    const warning = isBuilt ? 'isShort' : 'willBeShort';
    return (
      <Banner
        variant="warn"
        text={t(`payday.forecast.${warning}`, { shortCents, friday })}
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
