import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MIN_REQUEST_CENTS } from '../../../domain/calls/requests';
import { holdingsOf } from '../../../domain/queries/invest';
import { Answered } from '../../components/Answered';
import { Banner } from '../../components/Banner';
import { HeroBalance } from '../../components/HeroBalance';
import { MoneyButton } from '../../components/MoneyButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { useAnswer } from '../../hooks/useAnswer';
import { useChildName } from '../../hooks/useFamily';
import { useLive } from '../../hooks/useLive';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { OpenRequests } from '../Requests/OpenRequests';
import { BuySheet } from './BuySheet';
import { HoldingCard, type Sale } from './HoldingCard';
import { PriceChart } from './PriceChart';
import { PriceNotice } from './PriceNotice';
import { SellAllSheet } from './SellAllSheet';
import { SellSheet } from './SellSheet';
import { usePriceMinute } from './usePriceMinute';

export default function StockScreen({ route }: ScreenProps<'Stock'>) {
  const { t } = useTranslation();
  const { childId, symbol, name } = route.params;
  const { role } = useSession();
  const owner = useChildName(childId);
  const quotes = useAnswer(
    'quoteStocks',
    { symbols: [symbol] },
    usePriceMinute(),
  );
  const quote = quotes.data?.[0];
  const holdings = (useLive(holdingsOf(childId)).data ?? []).filter(
    holding => holding.symbol === symbol,
  );
  const [buying, setBuying] = useState(false);
  const [sale, setSale] = useState<Sale>();
  const SaleSheet = sale?.extent === 'all' ? SellAllSheet : SellSheet;
  const buy = role === 'child' && quote && (
    <MoneyButton
      label={t('spend.invest.buy')}
      onPress={() => setBuying(true)}
    />
  );
  return (
    <Screen title={name} footer={buy}>
      <Answered answer={quotes}>
        {() =>
          quote ? (
            <>
              <Stack gap="sm">
                <HeroBalance
                  label={t('spend.invest.price', { symbol })}
                  cents={quote.priceCents}
                />
                <PriceNotice quote={quote} />
              </Stack>
              <PriceChart quote={quote} />
            </>
          ) : (
            <Banner variant="warn" text={t('spend.invest.notTraded')} />
          )
        }
      </Answered>
      <OpenRequests
        childId={childId}
        only={({ kind, payload }) =>
          kind.startsWith('stock') && payload.item === symbol
        }
      />
      {holdings.length > 0 && (
        <Section title={t(`spend.holding.title.${role}`, { name: owner })}>
          {holdings.map(holding => (
            <HoldingCard
              key={holding.id}
              holding={holding}
              quote={quote}
              onSell={quotes.data && setSale}
            />
          ))}
        </Section>
      )}
      {buy && holdings.length === 0 && (
        <Banner
          icon="lightbulb-on-outline"
          text={t('spend.invest.pieces', { minCents: MIN_REQUEST_CENTS })}
        />
      )}
      {buying && quote && (
        <BuySheet
          childId={childId}
          quote={quote}
          onClose={() => setBuying(false)}
        />
      )}
      {sale && <SaleSheet {...sale} onClose={() => setSale(undefined)} />}
    </Screen>
  );
}
