import { useState } from 'react';
import { BEHAVIOURS, type Behaviour } from '../../standIns/behaviour';
import { controls } from '../controls';
import { Panel } from '../Panel';
import { usePolled } from '../usePolled';

const PROVIDERS = [
  ['sms', 'Texts'],
  ['payments', 'Payments'],
  ['giftCards', 'Gift cards'],
  ['broker', 'Broker'],
  ['giving', 'Giving'],
  ['cards', 'Card issuer'],
] as const;

const LABELS: Record<Behaviour, string> = {
  succeed: 'Succeed',
  reject: 'Reject',
  timeOut: 'Time out',
  loseAnswer: 'Succeed, but lose the answer',
};

function ProviderRow({ provider }: { provider: (typeof PROVIDERS)[number] }) {
  const [name, title] = provider;
  const stored = usePolled(() => controls[name].behaviour());
  // The next poll can be a second away, and the menu must not spring back meanwhile.
  const [choice, setChoice] = useState<{ was: unknown; is: Behaviour }>();
  if (choice && choice.was !== stored) {
    setChoice(undefined);
  }
  function choose(is: Behaviour) {
    setChoice({ was: stored, is });
    controls[name].setBehaviour(is).catch(() => setChoice(undefined));
  }
  return (
    <tr>
      <th scope="row">{title}</th>
      <td>
        <select
          aria-label={title}
          value={choice?.is ?? stored ?? 'succeed'}
          onChange={event => choose(event.target.value as Behaviour)}
        >
          {BEHAVIOURS.map(behaviour => (
            <option key={behaviour} value={behaviour}>
              {LABELS[behaviour]}
            </option>
          ))}
        </select>
      </td>
    </tr>
  );
}

export default function ProvidersPanel() {
  return (
    <Panel
      title="Providers"
      hint="How each vendor treats its next orders. After a timeout, the backend asks again in a minute or more: move the clock to hurry it."
    >
      <table>
        <tbody>
          {PROVIDERS.map(provider => (
            <ProviderRow key={provider[0]} provider={provider} />
          ))}
        </tbody>
      </table>
    </Panel>
  );
}
