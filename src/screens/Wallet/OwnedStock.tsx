import { useTranslation } from 'react-i18next';
import { sumCents } from '../../../domain/money';
import { holdingsOf } from '../../../domain/queries/invest';
import type { Holding } from '../../../domain/records/invest';
import { worthOf } from '../../../domain/shares';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { Loading } from '../../components/Loading';
import { Section } from '../../components/Section';
import { Tag } from '../../components/Tag';
import { useAnswer } from '../../hooks/useAnswer';
import { useLive } from '../../hooks/useLive';
import { useOnline } from '../../hooks/useOnline';
import { PriceNotice } from '../Invest/PriceNotice';
import { StockRow } from '../Invest/StockRow';
import { usePriceMinute } from '../Invest/usePriceMinute';
import { sharesInWords, trendOf } from '../Invest/words';
import { NoneOwned } from './NoneOwned';

/** Without a price, a holding has no worth to show. */
type Valued = Holding & { worthCents: number | undefined };

function HoldingRow({ holding }: { holding: Valued }) {
  const { t } = useTranslation();
  const { childId, area, shares, costCents, worthCents } = holding;
  const cents = worthCents ?? costCents;
  const { way, changeCents, ...look } = trendOf(costCents, cents);
  return (
    <StockRow
      childId={childId}
      stock={holding}
      description={t('spend.wallet.holding', {
        shares: sharesInWords(shares),
        area,
      })}
      cents={cents}
    >
      {worthCents === undefined ? (
        <Tag label={t('spend.wallet.atCost')} />
      ) : (
        <Tag
          {...look}
          label={t(`spend.holding.gain.${way}`, { changeCents })}
        />
      )}
    </StockRow>
  );
}

function Total({ holdings }: { holdings: Valued[] }) {
  const { t } = useTranslation();
  const worthCents = sumCents(holdings.map(one => one.worthCents ?? 0));
  const { way, changeCents } = trendOf(
    sumCents(holdings.map(one => one.costCents)),
    worthCents,
  );
  return (
    <HeroBalance
      label={t('spend.wallet.stockWorth')}
      cents={worthCents}
      hint={t(`spend.holding.explained.${way}`, { changeCents })}
    />
  );
}

function Portfolio({ holdings }: { holdings: Holding[] }) {
  const { t } = useTranslation();
  const symbols = holdings.map(({ symbol }) => symbol);
  const quotes = useAnswer('quoteStocks', { symbols }, usePriceMinute());
  if (useOnline() && !quotes.data && !quotes.failed) {
    return <Loading rows={2} />;
  }
  const valued = holdings.map(holding => {
    const quote = quotes.data?.find(({ symbol }) => symbol === holding.symbol);
    return {
      ...holding,
      worthCents: quote && worthOf(holding.shares, quote.priceCents),
    };
  });
  return (
    <>
      {quotes.data && <Total holdings={valued} />}
      {quotes.failed && (
        <Banner
          variant="warn"
          text={t('spend.wallet.noPrices')}
          action={{ label: t('common.retry'), onPress: quotes.retry }}
        />
      )}
      <Card variant="list">
        {valued.map(holding => (
          <HoldingRow key={holding.id} holding={holding} />
        ))}
      </Card>
      <PriceNotice quote={quotes.data?.[0]} />
    </>
  );
}

export function OwnedStock({ childId }: { childId: string }) {
  const { t } = useTranslation();
  return (
    <Section title={t('spend.wallet.stock')}>
      <Loaded live={useLive(holdingsOf(childId))} rows={1}>
        {holdings =>
          holdings.length === 0 ? (
            <NoneOwned tab="Invest" />
          ) : (
            <Portfolio holdings={holdings} />
          )
        }
      </Loaded>
    </Section>
  );
}
