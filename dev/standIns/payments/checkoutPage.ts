import { escape } from 'es-toolkit';
import { formatMoney } from '../../../domain/money';
import type { Checkout } from './books';

const ENDINGS = {
  paid: 'Payment complete',
  failed: 'The card was declined',
  closed: 'This checkout has expired',
};

function content({ status, amountCents, returnUrl }: Checkout) {
  const amount = formatMoney(amountCents);
  return status === 'open'
    ? `<h1>Pay TidyPenny ${amount}</h1>
       <p>This page plays the payment processor. No real card is charged.</p>
       <form method="post">
         <button name="outcome" value="paid">Pay ${amount}</button>
         <button name="outcome" value="failed" class="other">Decline the card</button>
       </form>`
    : `<h1>${ENDINGS[status]}</h1>
       <p><a href="${escape(
         returnUrl,
       )}" onclick="if (window.opener) window.close()">Return to TidyPenny</a>, or close this tab.</p>`;
}

export const checkoutPage = (checkout: Checkout | undefined) => `<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <title>Checkout</title>
  <link rel="icon" href="data:," />
  <style>
    main { font: 16px/1.5 system-ui; margin: 12vh auto; max-width: 22rem; padding: 0 1rem; }
    button { background: #1f2937; border: 1px solid #1f2937; border-radius: 8px; color: #fff;
      font: inherit; margin-top: 0.75rem; padding: 0.75rem; width: 100%; }
    .other { background: none; color: #1f2937; }
  </style>
  <main>${checkout ? content(checkout) : '<h1>No such checkout</h1>'}</main>
</html>`;
