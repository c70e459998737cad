import { useTranslation } from 'react-i18next';
import {
  endedRequestsOf,
  openRequestsOf,
} from '../../../domain/queries/requests';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useLive } from '../../hooks/useLive';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { OpenRequests } from './OpenRequests';
import { RequestCard } from './RequestCard';

export default function MyRequestsScreen({
  navigation,
}: ScreenProps<'MyRequests'>) {
  const { t } = useTranslation();
  const { userId: childId } = useSession();
  const open = useLive(openRequestsOf(childId));
  const ended = useLive(endedRequestsOf(childId));
  const toWallet = {
    label: t('spend.mine.openWallet'),
    onPress: () => navigation.navigate('Wallet', { childId }, { pop: true }),
  };
  return (
    <Screen title={t('spend.mine.title')}>
      <Loaded live={open} rows={1}>
        {() => <OpenRequests childId={childId} />}
      </Loaded>
      {open.data && (
        <Loaded live={ended}>
          {requests =>
            requests.length > 0 && (
              <Section title={t('spend.mine.ended')} action={toWallet}>
                {requests.map(request => (
                  <RequestCard key={request.id} request={request} />
                ))}
              </Section>
            )
          }
        </Loaded>
      )}
      {open.data?.length === 0 && ended.data?.length === 0 && (
        <EmptyState
          icon="clipboard-text-clock-outline"
          title={t('spend.mine.emptyTitle')}
          hint={t('spend.mine.emptyHint')}
          action={{
            label: t('spend.mine.browse'),
            onPress: () =>
              navigation.navigate('SpendHub', undefined, { pop: true }),
          }}
        />
      )}
    </Screen>
  );
}
