import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { formatPhone } from '../../../domain/phone';
import { backend } from '../../web/page';
import { Action } from '../Action';
import { controls } from '../controls';
import { Panel } from '../Panel';
import { sessionOn } from '../phones';
import { usePolled } from '../usePolled';
import './texts.css';

const QUICK_REPLIES = ['YES', 'NO', 'OK ALL', 'BALANCE', 'HELP'];
const SIGN_IN_CODE = /^\d{6} /;

const sentAt = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

async function readParentsNumber() {
  const session = sessionOn('parent');
  return session && backend.numberOf(session);
}

export default function TextsPanel() {
  const latest = usePolled(() => controls.sms.latest()) ?? [];
  const parentsNumber = usePolled(readParentsNumber);
  const [chosen, setChosen] = useState('');
  const [draft, setDraft] = useState('');
  const [newest] = latest;
  // Every family is texted on Thursday, and YES has to come from the one being tried.
  const followed =
    !parentsNumber || SIGN_IN_CODE.test(newest?.body ?? '')
      ? newest?.phone
      : parentsNumber;
  const phones = uniq(latest.map(text => text.phone)).sort();
  const phone = chosen || followed;

  async function reply(body: string) {
    if (!phone || !body.trim()) {
      throw new Error('Choose a number, and type a reply.');
    }
    await controls.sms.reply(phone, body);
    setDraft('');
  }

  return (
    <Panel
      title="Texts"
      hint="Sign-in codes and Thursday’s question arrive here."
    >
      <select
        aria-label="Number"
        value={chosen}
        onChange={event => setChosen(event.target.value)}
      >
        <option value="">
          The number in use{followed && `: ${formatPhone(followed)}`}
        </option>
        {phones.map(each => (
          <option key={each} value={each}>
            {formatPhone(each)}
          </option>
        ))}
      </select>
      <ol className="thread" tabIndex={0} aria-label="Messages">
        {latest
          .filter(text => text.phone === phone)
          .map(({ id, from, body, at }) => (
            <li key={id} className={from}>
              <p>{body}</p>
              <small>{sentAt.format(at)}</small>
            </li>
          ))}
      </ol>
      <form>
        <input
          aria-label="Reply"
          placeholder="Text back"
          value={draft}
          onChange={event => setDraft(event.target.value)}
        />
        <Action run={() => reply(draft)}>Send</Action>
      </form>
      <div className="row">
        {QUICK_REPLIES.map(body => (
          <Action key={body} run={() => reply(body)}>
            {body}
          </Action>
        ))}
      </div>
    </Panel>
  );
}
