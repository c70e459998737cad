import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { useIsParent } from '../../hooks/useSession';
import { CardStatusTag } from './CardStatusTag';
import { useCard } from './useCard';

/** One row that says how a child's card stands, and opens it. */
export function CardSummary({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const none = t(useIsParent() ? 'card.summary.order' : 'card.none.title');
  return (
    <Loaded live={useCard(childId)} rows={1}>
      {card => {
        const open = card?.status === 'closed' ? null : card;
        const ending = open?.last4
          ? t('card.ending', { last4: open.last4 })
          : undefined;
        return (
          <Card variant="list">
            <ListRow
              icon="credit-card"
              tone="indigo"
              title={t('card.title')}
              description={open ? ending : none}
              trailing={open && <CardStatusTag card={open} />}
              onPress={() => navigation.navigate('SpendCard', { childId })}
            />
          </Card>
        );
      }}
    </Loaded>
  );
}
