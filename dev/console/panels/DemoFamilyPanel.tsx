import { formatPhone } from '../../../domain/phone';
import {
  DEMO_CHILDREN,
  DEMO_PARENTS,
  type DemoPerson,
} from '../../demo/people';
import { backend } from '../../web/page';
import { Action } from '../Action';
import { Panel } from '../Panel';
import { signInOnPhone } from '../phones';
import { usePolled } from '../usePolled';

const openAs = (who: DemoPerson) => backend.demoSignIn(who).then(signInOnPhone);

export default function DemoFamilyPanel() {
  const familyCode = usePolled(backend.demoFamilyCode) ?? '…';
  return (
    <Panel
      title="Demo family"
      hint={`Tap a name to sign in. Family code ${familyCode}.`}
    >
      <div className="row">
        {Object.entries({ ...DEMO_PARENTS, ...DEMO_CHILDREN }).map(
          ([who, person]) => (
            <Action key={who} run={() => openAs(who as DemoPerson)}>
              {person.displayName}
              {'age' in person && `, ${person.age}`}
              <small>
                {'pin' in person
                  ? `PIN ${person.pin}`
                  : formatPhone(person.phone)}
              </small>
            </Action>
          ),
        )}
      </div>
    </Panel>
  );
}
