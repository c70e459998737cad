import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { recentPurchasesOf } from '../../../domain/queries/card';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { useLive } from '../../hooks/useLive';
import { PurchaseRow } from './PurchaseRow';

export function RecentPurchases({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const live = useLive(recentPurchasesOf(childId));
  const anyHeld = live.data?.some(({ status }) => status === 'held');
  return (
    <Section
      title={t('card.purchases.title')}
      hint={anyHeld ? t('card.purchases.heldHint') : undefined}
      action={{
        label: t('card.purchases.history'),
        onPress: () => navigation.navigate('MoneyHistory', { childId }),
      }}
    >
      <Loaded live={live}>
        {purchases => (
          <Card variant="list">
            {purchases.length === 0 && (
              <ListRow
                icon="receipt-text-outline"
                tone="neutral"
                title={t('card.purchases.none')}
                description={t('card.purchases.noneHint')}
              />
            )}
            {purchases.map(purchase => (
              <PurchaseRow key={purchase.id} purchase={purchase} />
            ))}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
