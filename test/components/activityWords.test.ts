import { expect, test } from '@jest/globals';
import { TRANSACTION_TYPES } from '../../domain/records/ledger';
import '../../src/i18n';
import { transactionStory } from '../../src/screens/Activity/transactionStory';

const storyOf = (type, legs, details) =>
  transactionStory({
    type,
    childId: Object.keys(legs).some(account => /^s/.test(account))
      ? 'maya'
      : null,
    amountCents: 500,
    status: 'posted',
    memo: '',
    legs: Object.entries(legs).map(([account, cents]) => ({ account, cents })),
    ...details,
  });

const memo = 'Acme';

const CASES = [
  ['fund', 'Top-up', 500, { payments: -500, family: 200, owed: 300 }, {}],
  ['payday', 'Payday', 500, { family: -500, save: 300, spend: 200 }, {}],
  ['bonus', 'Bonus', 500, { family: -500, spend: 500 }, { memo }],
  ['bonus_takeback', 'Bonus taken back', -500, { spend: -500 }, { memo }],
  [
    'transfer',
    'Spend to Save',
    500,
    { spend: -500, save: 500 },
    { fromArea: 'spend', toArea: 'save' },
  ],
  [
    'transfer',
    'Repaid what the family owed',
    500,
    { family: -500, owed: 500 },
    {},
  ],
  ['giftcard', 'Acme gift card', -500, { spend: -500 }, { memo }],
  ['giftcard', 'Gift card', -500, { spend: -500 }, {}],
  ['stock_buy', 'Bought Acme', -500, { save: -500 }, { memo }],
  ['stock_sell', 'Sold Acme', 500, { save: 500 }, { memo }],
  ['dividend', 'Acme dividend', 500, { save: 500 }, { memo }],
  ['donation', 'Gave to Acme', -500, { share: -500 }, { memo }],
  ['card_spend', 'Acme', -500, { spend: -500 }, { memo }],
  ['refund', 'Acme refund', 500, { spend: 500 }, { memo }],
  ['refund', 'Money returned', 500, { family: 500 }, {}],
  ['cash_out', 'Paid out', -500, { spend: -500, family: 500 }, { memo }],
  [
    'withdrawal',
    'Refund to your card',
    -500,
    { family: -500 },
    { linkedId: 'a' },
  ],
  ['withdrawal', 'Payout to your bank', -500, { family: -500 }, {}],
  ['dispute', 'Top-up disputed', -500, { family: -100, owed: -400 }, {}],
  ['dispute', 'Disputed top-up returned', 500, { family: 500 }, {}],
];

test.each(CASES)(
  'a %s reads "%s", for %i cents',
  (type, title, cents, legs, details) => {
    expect(storyOf(type, legs, details)).toMatchObject({
      title,
      amount: { cents },
    });
  },
);

test('those cases cover every type', () => {
  expect(new Set(CASES.map(([type]) => type))).toEqual(
    new Set(TRANSACTION_TYPES),
  );
});

test('a split shows its three parts, and a move does not', () => {
  expect(storyOf('bonus', { save: 300, spend: 200 }).notes.join()).toMatch(
    /^Save\s\$3.00 · Share\s\$0.00 · Spend\s\$2.00$/,
  );
  expect(storyOf('transfer', { save: 500, spend: -500 }).notes).toEqual([]);
});

test('a declined purchase is struck out, with its reason', () => {
  expect(
    storyOf('card_spend', {}, { status: 'failed', reason: 'cardFrozen' }),
  ).toMatchObject({
    amount: { cents: 500, voided: true },
    status: { label: 'Declined' },
    notes: ['The card was frozen.'],
  });
});
