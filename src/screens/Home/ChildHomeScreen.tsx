import { Screen } from '../../components/Screen';
import { useChild } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import { Balances } from './Balances';
import { Shortcuts, type Shortcut } from './Shortcuts';
import { useGreeting } from './useGreeting';
import { useNoticePermission } from './useNoticePermission';

const MONEY: Shortcut[] = ['MoveMoney', 'SpendHub', 'Wallet', 'Goals'];
const RECORDS: Shortcut[] = ['MyWeek', 'MoneyHistory', 'PaySlips', 'Report'];

export default function ChildHomeScreen() {
  const childId = useSession().userId;
  const child = useChild(childId).data;
  useNoticePermission();
  return (
    <Screen greeting={useGreeting()} title={child?.displayName ?? ''}>
      <Balances childId={childId} />
      <Shortcuts childId={childId} screens={MONEY} />
      <Shortcuts childId={childId} screens={RECORDS} />
    </Screen>
  );
}
