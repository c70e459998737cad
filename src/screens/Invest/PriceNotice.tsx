import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../domain/catalogs';
import { Banner } from '../../components/Banner';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFormatInstant } from '../../hooks/useFormatInstant';

/** Goes wherever a price is shown: how old it may be, and whether the market is closed. */
export function PriceNotice({ quote }: { quote: Quote | undefined }) {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  return (
    quote && (
      <Stack gap="sm">
        <Text variant="caption" muted>
          {t('spend.invest.priceAsOf', { when: formatInstant(quote.quotedAt) })}
        </Text>
        {quote.opensAt !== null && (
          <Banner
            icon="weather-night"
            title={t('spend.invest.closed')}
            text={t('spend.invest.closedHint', {
              when: formatInstant(quote.opensAt),
            })}
          />
        )}
      </Stack>
    )
  );
}
