import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { leastAmount, type Brand } from '../../../domain/catalogs';
import { useAnswer } from '../../hooks/useAnswer';
import { BrandSheet } from './BrandSheet';
import { CatalogFilter } from './CatalogFilter';
import { GiftFace, useFaceColumns } from './GiftFace';
import { HubScreen } from './HubScreen';
import { iconOfCategory } from './iconOfCategory';
import { useCatalogFilter } from './useCatalogFilter';

export function GiftCardsScreen() {
  const { t } = useTranslation();
  const { offers, filter, showAll } = useCatalogFilter(
    useAnswer('listBrands', {}),
  );
  const [chosen, setChosen] = useState<Brand>();
  const face = (brand: Brand) => (
    <GiftFace
      name={brand.name}
      icon={iconOfCategory(brand.category)}
      caption={t('spend.giftCards.from', {
        minCents: leastAmount(brand.amounts),
      })}
      onPress={() => setChosen(brand)}
    />
  );
  return (
    <>
      <HubScreen
        tab="GiftCards"
        area="spend"
        offers={offers}
        keyOf={brand => brand.id}
        show={face}
        columns={useFaceColumns()}
        onShowAll={showAll}
      >
        <CatalogFilter label={t('spend.giftCards.search')} {...filter} />
      </HubScreen>
      {chosen && (
        <BrandSheet brand={chosen} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
