import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { SpendCard } from '../../../domain/records/card';
import { ConfirmCall } from '../../components/ConfirmCall';
import { Sheet } from '../../components/Sheet';
import { SheetRow } from '../../components/SheetRow';
import { useOfflineReason } from '../../hooks/useOfflineReason';

interface Props {
  card: SpendCard;
  onClose(): void;
}

/** Offers the two ways in which a card ends. */
export function EndCardSheet({ card, onClose }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offline = useOfflineReason();
  const [closing, setClosing] = useState(false);
  const { id, childId, dailyLimitCents } = card;

  function replace() {
    onClose();
    navigation.navigate('OrderCard', {
      childId,
      replaces: { id, dailyLimitCents },
    });
  }

  return closing ? (
    <ConfirmCall
      danger
      name="closeCard"
      input={{ cardId: id }}
      title={t('card.close.question')}
      text={t('card.close.text')}
      confirmLabel={t('card.close.confirm')}
      cancelLabel={t('card.close.keep')}
      onClose={onClose}
    />
  ) : (
    <Sheet visible title={t('card.end.title')} onClose={onClose}>
      <SheetRow
        icon="credit-card-refresh"
        tone="amber"
        label={t('card.replace.title')}
        description={t('card.replace.hint')}
        disabledReason={offline}
        onPress={replace}
      />
      <SheetRow
        icon="credit-card-off"
        tone="red"
        label={t('card.close.title')}
        description={t('card.close.hint')}
        disabledReason={offline}
        onPress={() => setClosing(true)}
      />
    </Sheet>
  );
}
