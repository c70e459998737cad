import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { SpendCard } from '../../../domain/records/card';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSession } from '../../hooks/useSession';

interface Props {
  childId: string;
  name: string;
  /** The last card, if there was one. */
  closed: SpendCard | null;
  available: boolean;
}

export function NoCard({ childId, name, closed, available }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession();
  const offline = useOfflineReason();
  const order = {
    icon: 'credit-card-plus',
    label: t('card.order.title'),
    disabledReason: available ? offline : t('card.unavailable.title'),
    onPress: () => navigation.navigate('OrderCard', { childId }),
  } as const;
  return (
    <>
      {closed?.refused && role === 'parent' && (
        <Banner
          variant="error"
          title={t('card.refused.title')}
          text={t('card.refused.text')}
        />
      )}
      <EmptyState
        icon={closed?.last4 ? 'credit-card-off' : 'credit-card'}
        tone="indigo"
        title={
          closed?.last4
            ? t('card.none.closed', { last4: closed.last4 })
            : t('card.none.title')
        }
        hint={t(`card.none.${role}`, { name })}
        action={role === 'parent' ? order : undefined}
      />
    </>
  );
}
