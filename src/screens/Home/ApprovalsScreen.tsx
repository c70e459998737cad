import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ChoreApprovals } from '../Chores/ChoreApprovals';
import { PaydayApprovals } from '../Payday/PaydayApprovals';
import { useOpenPaydays } from '../Payday/useOpenPaydays';
import { RequestApprovals } from '../Requests/RequestApprovals';
import { useWaiting } from './useWaiting';

export default function ApprovalsScreen() {
  const { t } = useTranslation();
  const paydays = useOpenPaydays().data;
  const caughtUp = useWaiting()?.total === 0 && paydays?.length === 0;
  return (
    <Screen title={t('home.tabs.approvals')}>
      <ChoreApprovals />
      <RequestApprovals />
      {caughtUp && (
        <EmptyState
          icon="check-all"
          tone="emerald"
          title={t('home.approvals.emptyTitle')}
          hint={t('home.approvals.emptyHint')}
        />
      )}
      <PaydayApprovals />
    </Screen>
  );
}
