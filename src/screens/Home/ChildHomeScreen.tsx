import { ageBandOn } from '../../../domain/chores/ageBand';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useClock';
import { useChild } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import { TodayChores } from '../Chores/TodayChores';
import { BonusNotes } from '../Money/BonusNotes';
import { SwitchChildButton } from '../SignIn/SwitchChildButton';
import { NextGoal } from '../Goals/NextGoal';
import { NewPaySlip } from '../Payday/NewPaySlip';
import { PaydayCountdown } from '../Payday/PaydayCountdown';
import { Balances } from './Balances';
import { EarningsCard } from './EarningsCard';
import { Shortcuts, type Shortcut } from './Shortcuts';
import { useGreeting } from './useGreeting';
import { useNoticePermission } from './useNoticePermission';

const PICTURE_SHORTCUTS: Shortcut[] = [
  'MoveMoney',
  'SpendHub',
  'Wallet',
  'Goals',
  'MyWeek',
  'PaySlips',
];
const SHORTCUTS: Shortcut[] = [...PICTURE_SHORTCUTS, 'MoneyHistory', 'Report'];

function ReadersHome({ childId }: { childId: string }) {
  return (
    <>
      <NewPaySlip childId={childId} />
      <Balances childId={childId} />
      <PaydayCountdown childId={childId} />
      <BonusNotes childId={childId} />
      <TodayChores childId={childId} />
      <EarningsCard childId={childId} />
      <NextGoal childId={childId} />
      <Shortcuts childId={childId} screens={SHORTCUTS} />
    </>
  );
}

/** For ages 5 to 7. Each part says with a picture what it says in words. */
function PictureHome({ childId }: { childId: string }) {
  return (
    <>
      <Balances childId={childId} pictures />
      <BonusNotes childId={childId} />
      <TodayChores childId={childId} pictures />
      <NextGoal childId={childId} large />
      <Shortcuts childId={childId} screens={PICTURE_SHORTCUTS} large />
    </>
  );
}

export default function ChildHomeScreen() {
  const childId = useSession().userId;
  const child = useChild(childId);
  const today = useToday();
  const young = child.data && ageBandOn(child.data.birthDate, today) === '5-7';
  const Home = young ? PictureHome : ReadersHome;
  useNoticePermission();
  return (
    <Screen
      greeting={useGreeting()}
      title={child.data?.displayName ?? ''}
      actions={<SwitchChildButton />}
    >
      <Loaded live={child}>{() => <Home childId={childId} />}</Loaded>
    </Screen>
  );
}
