import { useTranslation } from 'react-i18next';
import type { Cents } from '../../../domain/money';
import type { Holding } from '../../../domain/records/invest';
import { cause } from '../../../domain/refusal';
import { useSession } from '../../hooks/useSession';
import { AskSheet } from '../Requests/AskSheet';

export interface SaleProps {
  holding: Holding;
  worthCents: Cents;
  onClose(): void;
}

export function SellSheet({ holding, worthCents, onClose }: SaleProps) {
  const { t } = useTranslation();
  const { role } = useSession();
  const { childId, symbol, area, name } = holding;
  return (
    <AskSheet
      title={t('spend.kinds.stock_sell', { name })}
      means={{
        cents: worthCents,
        hint: t('spend.sell.hint', { worthCents, area }),
        beyond: cause('worthLess', { worthCents }),
      }}
      label={amountCents => t(`spend.sell.${role}.some`, { amountCents })}
      call="sellStock"
      input={amountCents => ({ childId, symbol, area, amountCents })}
      onClose={onClose}
    />
  );
}
