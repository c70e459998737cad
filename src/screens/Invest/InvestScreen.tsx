import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_SEARCH_LENGTH } from '../../../domain/calls/invest';
import type { Quote } from '../../../domain/catalogs';
import { Card } from '../../components/Card';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { useAnswer } from '../../hooks/useAnswer';
import { useFamily } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import { HubScreen } from '../Spend/HubScreen';
import { PriceNotice } from './PriceNotice';
import { StockRow } from './StockRow';
import { usePriceMinute } from './usePriceMinute';

const TYPING_PAUSE_MS = 250;

export function InvestScreen() {
  const { t } = useTranslation();
  const { userId } = useSession();
  const [typed, setTyped] = useState('');
  const [text, setText] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setText(typed.trim()), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);
  const offers = useAnswer('searchStocks', { text }, usePriceMinute());
  const row = (quote: Quote) => (
    <Card variant="list">
      <StockRow
        childId={userId}
        stock={quote}
        description={quote.symbol}
        cents={quote.priceCents}
      />
    </Card>
  );
  return (
    <HubScreen
      tab="Invest"
      area={useFamily().stockArea}
      offers={offers}
      keyOf={quote => quote.symbol}
      show={row}
      onShowAll={text ? () => setTyped('') : undefined}
    >
      <Text variant="small" muted>
        {t('spend.invest.explain')}
      </Text>
      <SearchField
        label={t('spend.invest.search')}
        maxLength={MAX_SEARCH_LENGTH}
        value={typed}
        onChange={setTyped}
      />
      <PriceNotice quote={offers.data?.[0]} />
    </HubScreen>
  );
}
