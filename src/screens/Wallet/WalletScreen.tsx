import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useChildName } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { CardSummary } from '../Card/CardSummary';
import { MyRequestsButton } from '../Requests/MyRequestsButton';
import { OpenRequests } from '../Requests/OpenRequests';
import { OwnedGiftCards } from './OwnedGiftCards';
import { OwnedStock } from './OwnedStock';

export default function WalletScreen({
  route,
  navigation,
}: ScreenProps<'Wallet'>) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { role } = useSession();
  const name = useChildName(childId);
  return (
    <Screen
      title={t(`spend.wallet.title.${role}`, { name })}
      actions={
        <>
          <IconButton
            icon="history"
            label={t('activity.history.title')}
            onPress={() => navigation.navigate('MoneyHistory', { childId })}
          />
          {role === 'child' && <MyRequestsButton />}
        </>
      }
    >
      <OpenRequests
        childId={childId}
        only={({ status }) => status === 'approved'}
      />
      <OwnedGiftCards childId={childId} />
      <OwnedStock childId={childId} />
      <Section title={t('spend.wallet.card')}>
        <CardSummary childId={childId} />
      </Section>
    </Screen>
  );
}
