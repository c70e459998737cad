import { ageBandOn } from '../../../domain/chores/ageBand';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useClock';
import { useChild } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import { TodayChores } from '../Chores/TodayChores';
import { BonusNotes } from '../Money/BonusNotes';
import { SwitchChildButton } from '../SignIn/SwitchChildButton';
import { Balances } from './Balances';
import { Shortcuts, type Shortcut } from './Shortcuts';
import { useGreeting } from './useGreeting';
import { useNoticePermission } from './useNoticePermission';

const MONEY: Shortcut[] = ['MoveMoney', 'SpendHub', 'Wallet', 'Goals'];
const RECORDS: Shortcut[] = ['MyWeek', 'MoneyHistory', 'PaySlips', 'Report'];

export default function ChildHomeScreen() {
  const childId = useSession().userId;
  const child = useChild(childId).data;
  const today = useToday();
  const young = !!child && ageBandOn(child.birthDate, today) === '5-7';
  useNoticePermission();
  return (
    <Screen
      greeting={useGreeting()}
      title={child?.displayName ?? ''}
      actions={<SwitchChildButton />}
    >
      <Balances childId={childId} />
      <BonusNotes childId={childId} />
      <TodayChores childId={childId} pictures={young} />
      <Shortcuts childId={childId} screens={MONEY} />
      <Shortcuts childId={childId} screens={RECORDS} />
    </Screen>
  );
}
