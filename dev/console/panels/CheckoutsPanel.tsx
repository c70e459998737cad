import { formatMoney } from '../../../domain/money';
import type { Checkout, Transfer } from '../../standIns/payments/books';
import { Action } from '../Action';
import { controls } from '../controls';
import { Panel } from '../Panel';
import { usePolled } from '../usePolled';

const { payments } = controls;
const SHOWN = 5;

interface Line {
  id: string;
  title: string;
  state: string;
  steps: Record<string, () => Promise<unknown>>;
}

function stepsOf({ id, status, dispute }: Checkout): Line['steps'] {
  if (status === 'open') {
    return {
      Pay: () => payments.finishCheckout(id, 'paid'),
      Fail: () => payments.finishCheckout(id, 'failed'),
      'Pay, but lose the webhook': () =>
        payments.finishCheckout(id, 'paid', { loseWebhook: true }),
    };
  }
  if (dispute?.status === 'open') {
    return {
      'Return the money': () => payments.dispute(id, 'won'),
      'Uphold the dispute': () => payments.dispute(id, 'lost'),
    };
  }
  return status === 'paid' && !dispute
    ? { Dispute: () => payments.dispute(id, 'open') }
    : {};
}

const checkoutLine = (checkout: Checkout): Line => ({
  id: checkout.id,
  title: `${formatMoney(checkout.amountCents)} checkout`,
  state: checkout.dispute
    ? `dispute ${checkout.dispute.status}`
    : checkout.status,
  steps: stepsOf(checkout),
});

const transferLine = ({
  id,
  amountCents,
  paymentId,
  status,
}: Transfer): Line => ({
  id,
  title: `${formatMoney(amountCents)} ${paymentId ? 'refund' : 'payout'}`,
  state: status,
  steps: {
    ...(status === 'pending' && {
      Deliver: () => payments.finishTransfer(id, 'succeeded'),
    }),
    ...(status !== 'rejected' && {
      Bounce: () => payments.finishTransfer(id, 'rejected'),
    }),
  },
});

export default function CheckoutsPanel() {
  const checkouts = usePolled(() => payments.checkouts()) ?? [];
  const transfers = usePolled(() => payments.transfers()) ?? [];
  const slow = usePolled(() => payments.isBankSlow());
  const lines = [
    ...checkouts.slice(0, SHOWN).map(checkoutLine),
    ...transfers.slice(0, SHOWN).map(transferLine),
  ];
  return (
    <Panel
      title="Checkouts"
      hint="Play the payer and the banks. A top-up, refund or payout shows here once a parent starts it."
    >
      <ul>
        {lines.map(({ id, title, state, steps }) => (
          <li key={id} className="row">
            <b>{title}</b> <span className="muted">{state}</span>
            {Object.entries(steps).map(([label, run]) => (
              <Action key={label} run={run}>
                {label}
              </Action>
            ))}
          </li>
        ))}
      </ul>
      <div className="row">
        <Action run={() => payments.setBankSlow(!slow)}>
          {slow ? 'Deliver new refunds at once' : 'Leave new refunds pending'}
        </Action>
      </div>
    </Panel>
  );
}
