import { DAY, HOUR } from '../../../domain/days';
import type { Milestone } from '../../functions/milestones';
import { backend } from '../../web/page';
import { Action } from '../Action';
import { Panel } from '../Panel';
import { sessionOn } from '../phones';
import { usePolled } from '../usePolled';

const dateAndTime = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'full',
  timeStyle: 'long',
});

const readClock = async () => (await backend.clockOffset()) + Date.now();

async function travelTo(instant: number) {
  await backend.setClock(instant);
  await backend.sweep();
}

const skip = async (ms: number) => travelTo((await readClock()) + ms);

async function skipTo(milestone: Milestone) {
  const session = sessionOn('parent') ?? sessionOn('child');
  await travelTo(await backend.nextMilestone(milestone, session?.familyId));
}

export default function ClockPanel() {
  const now = usePolled(readClock);
  return (
    <Panel title="Clock" hint="The server and the phones follow it.">
      <p className="figure">{now ? dateAndTime.format(now) : 'Connecting…'}</p>
      <div className="row">
        <Action run={() => skip(HOUR)}>+1 hour</Action>
        <Action run={() => skip(DAY)}>+1 day</Action>
        <Action run={() => skipTo('textAt')}>Thursday’s text</Action>
        <Action run={() => skipTo('postAt')}>Friday</Action>
      </div>
    </Panel>
  );
}
