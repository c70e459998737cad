import {
  DEMO_CHILDREN,
  DEMO_PARENTS,
  type DemoPerson,
} from '../../demo/people';
import { backend } from '../../web/page';
import { Action } from '../Action';
import { Panel } from '../Panel';
import { usePolled } from '../usePolled';

const LOGINS = [
  ...Object.entries(DEMO_PARENTS).map(([who, { displayName, phone }]) => ({
    who,
    displayName,
    login: phone,
    device: 'parent',
  })),
  ...Object.entries(DEMO_CHILDREN).map(([who, { displayName, age, pin }]) => ({
    who,
    displayName,
    login: `age ${age}, PIN ${pin}`,
    device: 'child',
  })),
];

async function openOn(device: string, who: DemoPerson) {
  const { token } = await backend.demoSignIn(who);
  localStorage.removeItem(`${device}/session`);
  window.open(`/?${new URLSearchParams({ device, token })}`, device);
}

export default function DemoFamilyPanel() {
  const familyCode = usePolled(backend.demoFamilyCode);
  return (
    <Panel
      title="Demo family"
      hint={`Family code ${
        familyCode ?? '…'
      }. A button signs that person in on their phone here.`}
    >
      {LOGINS.map(({ who, displayName, login, device }) => (
        <div className="row" key={who}>
          <Action run={() => openOn(device, who as DemoPerson)}>
            Open as {displayName}
          </Action>
          <span className="muted">{login}</span>
        </div>
      ))}
    </Panel>
  );
}
