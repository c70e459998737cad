import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Text } from '../../components/Text';
import { useMoneyCall } from '../../hooks/useCall';
import { useSession } from '../../hooks/useSession';
import { RequestSheet } from '../Requests/RequestSheet';
import type { SaleProps } from './SellSheet';

export function SellAllSheet({
  holding,
  worthCents: amountCents,
  onClose,
}: SaleProps) {
  const { t } = useTranslation();
  const { role } = useSession();
  const { run, busy, checking, error } = useMoneyCall('sellStock');
  const [sent, setSent] = useState(false);
  const { childId, symbol, area, name } = holding;
  const title = t('spend.kinds.sellAll', { name });
  async function onPress() {
    const { ok } = await run(
      { childId, symbol, area, amountCents: null },
      { summary: t('spend.ask.summary', { title, amountCents }) },
    );
    setSent(ok);
  }
  const label = t(`spend.sell.${role}.all`, { amountCents });
  return (
    <RequestSheet
      title={title}
      sent={sent}
      send={{ label, busy, checking, onPress }}
      onClose={onClose}
    >
      <Text muted>{t('spend.sell.allText', { area })}</Text>
      <ErrorBanner text={error} />
    </RequestSheet>
  );
}
