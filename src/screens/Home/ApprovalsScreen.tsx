import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ChoreApprovals } from '../Chores/ChoreApprovals';
import { PaydayApprovals } from '../Payday/PaydayApprovals';
import { RequestApprovals } from '../Requests/RequestApprovals';
import { useWaiting } from './useWaiting';

export default function ApprovalsScreen() {
  const { t } = useTranslation();
  const waiting = useWaiting();
  return (
    <Screen title={t('home.tabs.approvals')}>
      <ChoreApprovals />
      <RequestApprovals />
      {waiting?.total === 0 && (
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
