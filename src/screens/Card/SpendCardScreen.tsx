import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useAnswer } from '../../hooks/useAnswer';
import { useChildName } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { CardControls } from './CardControls';
import { CardFace } from './CardFace';
import { LeftToday } from './LeftToday';
import { NoCard } from './NoCard';
import { OnItsWay } from './OnItsWay';
import { RecentPurchases } from './RecentPurchases';
import { useCard } from './useCard';

export default function SpendCardScreen({ route }: ScreenProps<'SpendCard'>) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { role } = useSession();
  const name = useChildName(childId);
  const latest = useCard(childId);
  const available = useAnswer('cardAvailability', {}).data?.available ?? true;
  return (
    <Screen title={t('card.title')}>
      {!available && (
        <Banner
          variant="warn"
          title={t('card.unavailable.title')}
          text={t(`card.unavailable.${role}`)}
        />
      )}
      <Loaded live={latest}>
        {card =>
          !card || card.status === 'closed' ? (
            <NoCard
              childId={childId}
              name={name}
              closed={card}
              available={available}
            />
          ) : (
            <>
              <CardFace card={card} name={name} />
              {card.status === 'ordered' && <OnItsWay card={card} />}
              {role === 'parent' && <CardControls key={card.id} card={card} />}
              {card.status === 'active' && <LeftToday card={card} />}
              {card.status === 'frozen' && (
                <Banner icon="snowflake" text={t(`card.frozen.${role}`)} />
              )}
            </>
          )
        }
      </Loaded>
      {latest.data && <RecentPurchases childId={childId} />}
    </Screen>
  );
}
