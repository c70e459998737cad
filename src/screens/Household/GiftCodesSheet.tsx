import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { unusedGiftCardsOf } from '../../../domain/queries/giftCards';
import type { GiftCard } from '../../../domain/records/giftCards';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useCall } from '../../hooks/useCall';
import { useLive } from '../../hooks/useLive';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { usePlatform } from '../../hooks/usePlatform';

interface Props {
  childId: string;
  onClose(): void;
}

/** Hands a leaving child's unused gift codes to the parent. Only a code that was shown is let go. */
export function GiftCodesSheet({ childId, onClose }: Props) {
  const { t } = useTranslation();
  const { shareText, reportCrash } = usePlatform();
  const cards = useLive(unusedGiftCardsOf(childId)).data ?? [];
  const reveal = useCall('revealGiftCode');
  const mark = useCall('markGiftCard');
  const [codes, setCodes] = useState<Record<string, string>>({});
  const hidden = cards.filter(({ id }) => !codes[id]);
  const unseen = hidden.length > 0 ? t('household.codes.unseen') : undefined;
  const nameOf = ({ brand, amountCents }: GiftCard) =>
    t('household.codes.card', { brand, amountCents });

  async function show() {
    for (const { id } of hidden) {
      const outcome = await reveal.run({ childId, giftCardId: id });
      if (!outcome.ok) {
        return;
      }
      setCodes(known => ({ ...known, [id]: outcome.result.code }));
    }
  }

  async function letGo() {
    for (const { id } of cards) {
      if (!(await mark.run({ childId, giftCardId: id, used: true })).ok) {
        return;
      }
    }
  }

  const share = () =>
    shareText(
      cards.map(card => `${nameOf(card)}: ${codes[card.id]}`).join('\n'),
    ).catch(reportCrash);

  return (
    <ConfirmSheet
      visible
      title={t('household.codes.title')}
      text={t('household.codes.text')}
      confirmLabel={t('household.codes.letGo')}
      busy={mark.busy}
      error={reveal.error ?? mark.error}
      disabledReason={useOfflineReason() ?? unseen}
      onConfirm={letGo}
      onClose={onClose}
    >
      <Card variant="list">
        {cards.map(card => (
          <ListRow
            key={card.id}
            icon="wallet-giftcard"
            tone="cyan"
            title={nameOf(card)}
          >
            <Text selectable>
              {codes[card.id] ?? t('household.codes.hidden')}
            </Text>
          </ListRow>
        ))}
      </Card>
      {unseen ? (
        <Button
          variant="secondary"
          icon="eye"
          label={t('household.codes.show')}
          busy={reveal.busy}
          onPress={show}
        />
      ) : (
        <Button
          variant="secondary"
          icon="share-variant"
          label={t('household.codes.share')}
          onPress={share}
        />
      )}
    </ConfirmSheet>
  );
}
