import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay } from '../../../domain/days';
import type { GiftCard } from '../../../domain/records/giftCards';
import { Answered } from '../../components/Answered';
import { Button } from '../../components/Button';
import { CallButton } from '../../components/CallButton';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAnswer } from '../../hooks/useAnswer';
import { useCall } from '../../hooks/useCall';
import { useFamily } from '../../hooks/useFamily';
import { usePlatform } from '../../hooks/usePlatform';
import { useWhileMounted } from '../../hooks/useWhileMounted';
import { formatDayWithYear } from '../../i18n/dates';

function Code({ code }: { code: string }) {
  const { t } = useTranslation();
  const { copy } = usePlatform();
  const [copied, setCopied] = useState(false);
  return (
    <Card variant="tinted" accessibilityLabel={t('spend.wallet.code')}>
      <Text selectable variant="headline" align="center">
        {code}
      </Text>
      <Button
        icon={copied ? 'check' : 'content-copy'}
        label={t(copied ? 'spend.wallet.copied' : 'spend.wallet.copy')}
        onPress={() => {
          copy(code);
          setCopied(true);
        }}
      />
      <Text variant="caption" muted align="center">
        {t('spend.wallet.secret')}
      </Text>
    </Card>
  );
}

interface Props {
  giftCard: GiftCard;
  onClose(): void;
}

/** The code is fetched when this opens and forgotten when it closes. The device never stores it. */
export function GiftCodeSheet({ giftCard, onClose }: Props) {
  const { t } = useTranslation();
  const { childId, id: giftCardId, brand: name, amountCents, used } = giftCard;
  const day = formatDayWithYear(
    localDay(useFamily().utcOffsets, giftCard.purchasedAt),
  );
  const revealed = useAnswer('revealGiftCode', { childId, giftCardId });
  const close = useWhileMounted(onClose);
  const mark = useCall('markGiftCard');
  async function toggleUsed() {
    if ((await mark.run({ childId, giftCardId, used: !used })).ok) {
      close();
    }
  }
  const footer = (
    <CallButton
      variant="secondary"
      error={mark.error}
      label={t(used ? 'spend.wallet.markUnused' : 'spend.wallet.markUsed')}
      busy={mark.busy}
      onPress={toggleUsed}
    />
  );
  return (
    <Sheet
      visible
      title={t('spend.kinds.giftcard', { name })}
      onClose={onClose}
      footer={footer}
    >
      <Text muted>{t('spend.wallet.bought', { amountCents, day })}</Text>
      <Answered answer={revealed} rows={2}>
        {({ code }) => <Code code={code} />}
      </Answered>
    </Sheet>
  );
}
