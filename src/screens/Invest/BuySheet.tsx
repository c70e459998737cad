import { useTranslation } from 'react-i18next';
import type { Quote } from '../../../domain/catalogs';
import { sharesFor } from '../../../domain/shares';
import { useFamily } from '../../hooks/useFamily';
import { AskSheet } from '../Requests/AskSheet';
import { useAreaMeans } from '../Requests/useAreaMeans';
import { sharesInWords } from './words';

interface Props {
  childId: string;
  quote: Quote;
  onClose(): void;
}

export function BuySheet({ childId, quote, onClose }: Props) {
  const { t } = useTranslation();
  const { symbol, name, priceCents } = quote;
  return (
    <AskSheet
      title={t('spend.kinds.stock_buy', { name })}
      means={useAreaMeans(childId, useFamily().stockArea)}
      label={amountCents => t('spend.invest.ask', { amountCents })}
      explain={amountCents =>
        t('spend.invest.estimate', {
          shares: sharesInWords(sharesFor(amountCents, priceCents)),
        })
      }
      call="requestStock"
      input={amountCents => ({ childId, symbol, amountCents })}
      onClose={onClose}
    />
  );
}
