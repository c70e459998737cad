import { uniq } from 'es-toolkit';
import { useState } from 'react';
import { formatPhone } from '../../../domain/phone';
import { Action } from '../Action';
import { controls } from '../controls';
import { Panel } from '../Panel';
import { usePolled } from '../usePolled';
import './texts.css';

const QUICK_REPLIES = ['YES', 'NO', 'OK ALL', 'BALANCE', 'HELP'];

const sentAt = new Intl.DateTimeFormat('en-US', {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export default function TextsPanel() {
  const latest = usePolled(() => controls.sms.latest()) ?? [];
  const [chosen, setChosen] = useState('');
  const [draft, setDraft] = useState('');
  const phones = uniq(latest.map(text => text.phone));
  const phone = chosen || phones[0];

  async function reply(body: string) {
    if (!phone || !body.trim()) {
      throw new Error('Wait for a text, then type a reply to it.');
    }
    await controls.sms.reply(phone, body);
    setDraft('');
  }

  return (
    <Panel
      title="Texts"
      hint="A parent’s messages. Sign-in codes and Thursday’s question arrive here."
    >
      <select
        aria-label="Number"
        value={chosen}
        onChange={event => setChosen(event.target.value)}
      >
        <option value="">
          Whoever was texted last{phones[0] && `: ${formatPhone(phones[0])}`}
        </option>
        {[...phones].sort().map(each => (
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
