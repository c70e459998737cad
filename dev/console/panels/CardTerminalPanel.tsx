import { useState } from 'react';
import { parseAmount } from '../../../domain/amounts';
import { formatMoney } from '../../../domain/money';
import type { Authorization } from '../../../functions/src/gateways/cards';
import type { Sequel } from '../../standIns/cards';
import { Action } from '../Action';
import { controls } from '../controls';
import { Panel } from '../Panel';
import { usePolled } from '../usePolled';

const { cards: issuer } = controls;

interface Receipt {
  purchase: Authorization;
  /** What has happened to it so far, in words. */
  steps: string[];
}

const sequelsOf = ({ amountCents }: Authorization): [string, Sequel][] => [
  ['Capture', { kind: 'capture' }],
  [
    'Capture half',
    { kind: 'capture', amountCents: Math.ceil(amountCents / 2) },
  ],
  [
    'Capture with tip',
    { kind: 'capture', amountCents: Math.ceil(amountCents * 1.2) },
  ],
  ['Reverse', { kind: 'reversal' }],
  ['Expire', { kind: 'expiry' }],
  ['Refund', { kind: 'refund' }],
];

const OPENINGS: Record<string, (sale: Authorization) => Promise<string>> = {
  'Tap card': async sale =>
    (await issuer.authorize(sale)) ? 'Approved' : 'Declined',
  'Force a capture': sale =>
    issuer.tell(sale, { kind: 'capture' }).then(() => 'Forced'),
  'Enter a wrong PIN': sale =>
    issuer
      .tell(sale, { kind: 'decline', reason: 'cardWrongDetails' })
      .then(() => 'Declined by the issuer'),
};

export default function CardTerminalPanel() {
  const cards = usePolled(() => issuer.allIssued()) ?? [];
  const [chosenId, setChosenId] = useState<string>();
  const [shop, setShop] = useState('Corner Books');
  const [amount, setAmount] = useState('2.50');
  const [receipts, setReceipts] = useState<Receipt[]>([]);
  const cardId = chosenId ?? cards[0]?.tag.cardId;

  async function ringUp(open: (typeof OPENINGS)[string]) {
    const parsed = parseAmount(amount);
    if (!parsed.ok || !cardId) {
      throw new Error('Choose a card, and enter an amount like 2.50.');
    }
    const purchase = await issuer.ringUp(cardId, parsed.cents, shop);
    const steps = [await open(purchase)];
    setReceipts(earlier => [{ purchase, steps }, ...earlier]);
  }

  async function follow(purchase: Authorization, step: string, sequel: Sequel) {
    await issuer.tell(purchase, sequel);
    setReceipts(all =>
      all.map(receipt =>
        receipt.purchase === purchase
          ? { purchase, steps: [...receipt.steps, step] }
          : receipt,
      ),
    );
  }

  return (
    <Panel
      title="Card terminal"
      hint="Play the shop and the issuer. A card shows here once a parent has ordered it."
    >
      <form>
        <select
          aria-label="Card"
          value={cardId ?? ''}
          onChange={event => setChosenId(event.target.value)}
        >
          {cards.map(({ tag, nameOnCard, last4, status }) => (
            <option key={tag.cardId} value={tag.cardId}>
              {nameOnCard} •••• {last4} ({status})
            </option>
          ))}
        </select>
        <input
          aria-label="Shop"
          size={14}
          value={shop}
          onChange={event => setShop(event.target.value)}
        />
        <input
          aria-label="Amount"
          size={6}
          value={amount}
          onChange={event => setAmount(event.target.value)}
        />
        {Object.entries(OPENINGS).map(([label, open]) => (
          <Action key={label} run={() => ringUp(open)}>
            {label}
          </Action>
        ))}
      </form>
      <ul>
        {receipts.map(({ purchase, steps }) => (
          <li key={purchase.purchaseId}>
            <p>
              <b>
                {formatMoney(purchase.amountCents)} at {purchase.merchant}
              </b>{' '}
              <span className="muted">{steps.join(' → ')}</span>
            </p>
            <div className="row">
              {!steps[0]?.startsWith('Declined') &&
                sequelsOf(purchase).map(([step, sequel]) => (
                  <Action key={step} run={() => follow(purchase, step, sequel)}>
                    {step}
                  </Action>
                ))}
            </div>
          </li>
        ))}
      </ul>
    </Panel>
  );
}
