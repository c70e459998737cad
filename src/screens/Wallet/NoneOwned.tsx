import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useSession } from '../../hooks/useSession';
import { KIND_LOOKS } from '../Requests/looks';

const LOOKS = { GiftCards: KIND_LOOKS.giftcard, Invest: KIND_LOOKS.stock_buy };

/** An empty part of the Wallet. It leads a child to the tab that fills it. */
export function NoneOwned({ tab }: { tab: keyof typeof LOOKS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession();
  const browse = () =>
    navigation.navigate('SpendHub', { screen: tab }, { pop: true });
  return (
    <Card variant="list">
      <ListRow
        {...LOOKS[tab]}
        title={t(`spend.wallet.none.${tab}.title`)}
        description={t(`spend.wallet.none.${tab}.${role}`)}
        onPress={role === 'child' ? browse : undefined}
      />
    </Card>
  );
}
