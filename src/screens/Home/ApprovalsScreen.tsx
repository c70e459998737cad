import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ChoreApprovals } from '../Chores/ChoreApprovals';
import { PaydayApprovals } from '../Payday/PaydayApprovals';
import { useOpenPaydays } from '../Payday/useOpenPaydays';
import { RequestApprovals } from '../Requests/RequestApprovals';
import { useWaiting } from './useWaiting';

function CaughtUp() {
  const { t } = useTranslation();
  const paydays = useOpenPaydays().data;
  return useWaiting()?.total === 0 && paydays?.length === 0 ? (
    <EmptyState
      icon="check-all"
      tone="emerald"
      title={t('home.approvals.emptyTitle')}
      hint={t('home.approvals.emptyHint')}
    />
  ) : null;
}

export default function ApprovalsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.tabs.approvals')}>
      <ChoreApprovals />
      <RequestApprovals />
      <CaughtUp />
      <PaydayApprovals />
    </Screen>
  );
}
