import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Charity } from '../../../domain/catalogs';
import { sumCents } from '../../../domain/money';
import { givingOf } from '../../../domain/queries/giving';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { useAnswer } from '../../hooks/useAnswer';
import { useLive } from '../../hooks/useLive';
import { useSession } from '../../hooks/useSession';
import { CatalogFilter } from './CatalogFilter';
import { CharitySheet } from './CharitySheet';
import { HubScreen } from './HubScreen';
import { iconOfCategory } from './iconOfCategory';
import { useCatalogFilter } from './useCatalogFilter';

export function DonateScreen() {
  const { t } = useTranslation();
  const { offers, filter, showAll } = useCatalogFilter(
    useAnswer('listCharities', {}),
  );
  const giving = useLive(givingOf(useSession().userId)).data?.[0];
  const [chosen, setChosen] = useState<Charity>();

  function row(charity: Charity) {
    const given = giving?.charities.find(({ id }) => id === charity.id);
    return (
      <Card variant="list">
        <ListRow
          icon={iconOfCategory(charity.category) ?? 'hand-heart'}
          tone="amber"
          title={charity.name}
          description={charity.about}
          onPress={() => setChosen(charity)}
        >
          {given && (
            <Tag
              icon="heart"
              tone="emerald"
              label={t('spend.donate.gave', given)}
            />
          )}
        </ListRow>
      </Card>
    );
  }

  return (
    <>
      <HubScreen
        tab="Donate"
        area="share"
        offers={offers}
        keyOf={charity => charity.id}
        show={row}
        onShowAll={showAll}
      >
        {giving && (
          <Banner
            variant="success"
            icon="heart"
            title={t('spend.donate.total', {
              totalCents: sumCents(giving.charities.map(one => one.totalCents)),
            })}
            text={t('spend.donate.gifts', { count: giving.donations })}
          />
        )}
        <CatalogFilter label={t('spend.donate.search')} {...filter} />
      </HubScreen>
      {chosen && (
        <CharitySheet charity={chosen} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
