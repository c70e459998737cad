import { useDeferredValue } from 'react';
import { ageBandOn } from '../../../domain/chores/ageBand';
import { Balances } from '../../components/Balances';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { useToday } from '../../hooks/useClock';
import { useChild } from '../../hooks/useFamily';
import { useSession } from '../../hooks/useSession';
import { TodayChores } from '../Chores/TodayChores';
import { NextGoal } from '../Goals/NextGoal';
import { BonusNotes } from '../Money/BonusNotes';
import { NewPaySlip } from '../Payday/NewPaySlip';
import { PaydayCountdown } from '../Payday/PaydayCountdown';
import { SwitchChildButton } from '../SignIn/SwitchChildButton';
import { EarningsCard } from './EarningsCard';
import { Shortcuts, type Shortcut } from './Shortcuts';
import { Sleeps } from './Sleeps';
import { useGreeting } from './useGreeting';
import { useNoticePermission } from './useNoticePermission';

const MONEY: Shortcut[] = ['MoveMoney', 'SpendHub', 'Wallet', 'Goals'];
const RECORDS: Shortcut[] = ['MyWeek', 'PaySlips', 'MoneyHistory', 'Report'];
const PICTURES: Shortcut[] = [...MONEY, 'MyWeek', 'PaySlips'];

function ReadersHome({ childId }: { childId: string }) {
  return (
    <>
      <Shortcuts childId={childId} screens={MONEY} />
      <BonusNotes childId={childId} />
      <TodayChores childId={childId} />
      <Stack>
        <PaydayCountdown childId={childId} />
        <EarningsCard childId={childId} />
      </Stack>
      <NextGoal childId={childId} />
      <Shortcuts childId={childId} screens={RECORDS} />
    </>
  );
}

/** For ages 5 to 7. Each part says with a picture what it says in words. */
function PictureHome({ childId }: { childId: string }) {
  return (
    <>
      <TodayChores childId={childId} pictures />
      <Sleeps childId={childId} />
      <BonusNotes childId={childId} />
      <NextGoal childId={childId} large />
      <Shortcuts childId={childId} screens={PICTURES} large />
    </>
  );
}

export default function ChildHomeScreen() {
  const childId = useSession().userId;
  const child = useChild(childId);
  const today = useToday();
  const young = child.data && ageBandOn(child.data.birthDate, today) === '5-7';
  const Home = young ? PictureHome : ReadersHome;
  // The balances do not wait for the rest of the screen to be built.
  const whole = useDeferredValue(true, false);
  useNoticePermission();
  return (
    <Screen
      greeting={useGreeting()}
      title={child.data?.displayName ?? ''}
      actions={<SwitchChildButton />}
    >
      <Loaded live={child}>
        {() => (
          <>
            <NewPaySlip childId={childId} />
            <Balances childId={childId} pictures={Boolean(young)} />
            {whole && <Home childId={childId} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
