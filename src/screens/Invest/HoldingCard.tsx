import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../domain/catalogs';
import { MIN_REQUEST_CENTS } from '../../../domain/calls/requests';
import type { Holding } from '../../../domain/records/invest';
import { worthOf } from '../../../domain/shares';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import { MoneyButton } from '../../components/MoneyButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { SaleProps } from './SellSheet';
import { sharesInWords, trendOf } from './words';

export type Sale = Omit<SaleProps, 'onClose'> & { extent: 'some' | 'all' };

interface Props {
  holding: Holding;
  quote: Quote | undefined;
  /** Missing while the broker cannot be asked. */
  onSell?(sale: Sale): void;
}

export function HoldingCard({ holding, quote, onSell }: Props) {
  const { t } = useTranslation();
  const { area, shares, costCents, dividendCents } = holding;
  const worthCents = worthOf(shares, quote?.priceCents ?? 0);
  const { way, tone, changeCents } = trendOf(costCents, worthCents);
  const extents: Sale['extent'][] =
    worthCents > MIN_REQUEST_CENTS ? ['some', 'all'] : ['all'];
  return (
    <Card>
      <DetailRow
        label={t('spend.holding.owned')}
        value={sharesInWords(shares)}
      />
      <DetailRow
        label={t('spend.holding.paid', { area })}
        value={<Amount cents={costCents} />}
      />
      {quote && (
        <>
          <DetailRow
            total
            label={t('spend.holding.worth')}
            value={<Amount cents={worthCents} />}
          />
          <Text variant="label" tone={tone}>
            {t(`spend.holding.explained.${way}`, { changeCents })}
          </Text>
        </>
      )}
      {dividendCents > 0 && (
        <Text variant="small" muted>
          {t('spend.holding.dividends', { dividendCents, area })}
        </Text>
      )}
      {onSell && (
        <Row gap="sm" align="flex-start">
          {extents.map(extent => (
            <MoneyButton
              key={extent}
              compact
              grow
              variant="secondary"
              label={t(`spend.sell.${extent}`)}
              onPress={() => onSell({ holding, worthCents, extent })}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
