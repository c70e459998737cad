import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatMoney } from '../../../domain/money';
import {
  unusedGiftCardsOf,
  usedGiftCardsOf,
} from '../../../domain/queries/giftCards';
import type { GiftCard } from '../../../domain/records/giftCards';
import { Amount } from '../../components/Amount';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useLive } from '../../hooks/useLive';
import { GiftFace } from '../Spend/GiftFace';
import { GiftCodeSheet } from './GiftCodeSheet';
import { NoneOwned } from './NoneOwned';

interface ListProps {
  childId: string;
  onOpen(giftCard: GiftCard): void;
}

function Unused({ childId, onOpen }: ListProps) {
  const { t } = useTranslation();
  return (
    <Loaded live={useLive(unusedGiftCardsOf(childId))} rows={1}>
      {giftCards =>
        giftCards.length === 0 ? (
          <NoneOwned tab="GiftCards" />
        ) : (
          giftCards.map(giftCard => (
            <GiftFace
              key={giftCard.id}
              name={giftCard.brand}
              amount={formatMoney(giftCard.amountCents)}
              caption={t('spend.wallet.tapForCode')}
              onPress={() => onOpen(giftCard)}
            />
          ))
        )
      }
    </Loaded>
  );
}

function Used({ childId, onOpen }: ListProps) {
  const { t } = useTranslation();
  return (
    <Loaded live={useLive(usedGiftCardsOf(childId))} rows={1}>
      {giftCards =>
        giftCards.length === 0 ? (
          <Text variant="small" muted>
            {t('spend.wallet.noneUsed')}
          </Text>
        ) : (
          <Card variant="list">
            {giftCards.map(giftCard => (
              <ListRow
                key={giftCard.id}
                icon="gift-open-outline"
                tone="neutral"
                title={giftCard.brand}
                description={t('spend.wallet.used')}
                trailing={<Amount cents={giftCard.amountCents} muted />}
                onPress={() => onOpen(giftCard)}
              />
            ))}
          </Card>
        )
      }
    </Loaded>
  );
}

export function OwnedGiftCards({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const [withUsed, setWithUsed] = useState(false);
  const [opened, setOpened] = useState<GiftCard>();
  return (
    <Section
      title={t('spend.wallet.giftCards')}
      action={{
        label: t(withUsed ? 'spend.wallet.hideUsed' : 'spend.wallet.showUsed'),
        onPress: () => setWithUsed(!withUsed),
      }}
    >
      <Unused childId={childId} onOpen={setOpened} />
      {withUsed && <Used childId={childId} onOpen={setOpened} />}
      {opened && (
        <GiftCodeSheet giftCard={opened} onClose={() => setOpened(undefined)} />
      )}
    </Section>
  );
}
