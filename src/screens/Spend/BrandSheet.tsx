import { useTranslation } from 'react-i18next';
import type { Brand } from '../../../domain/catalogs';
import { useSession } from '../../hooks/useSession';
import { AskSheet } from '../Requests/AskSheet';
import { useAreaMeans } from '../Requests/useAreaMeans';

interface Props {
  brand: Brand;
  onClose(): void;
}

export function BrandSheet({ brand: { id, name, amounts }, onClose }: Props) {
  const { t } = useTranslation();
  const { userId: childId } = useSession();
  return (
    <AskSheet
      title={t('spend.kinds.giftcard', { name })}
      intro={
        'minCents' in amounts ? t('spend.giftCards.range', amounts) : undefined
      }
      amounts={amounts}
      means={useAreaMeans(childId, 'spend')}
      label={amountCents => t('spend.giftCards.ask', { amountCents })}
      call="requestGiftCard"
      input={amountCents => ({ childId, brandId: id, amountCents })}
      onClose={onClose}
    />
  );
}
