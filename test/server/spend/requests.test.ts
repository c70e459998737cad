import { addCoParent } from '../../../dev/driver/family';
import { addChild, addCoParent } from '../../../dev/driver/family';
import { moveMoney } from '../../../dev/driver/money';
import { lastText, replyByText } from '../../../dev/driver/payday';
import {
  askForGiftCard,
  askToDonate,
  decideRequest,
  withdrawRequest,
} from '../../../dev/driver/spend';
import { MAX_REQUESTS_A_DAY } from '../../../domain/calls/requests';
import { DAY } from '../../../domain/days';
import { newId } from '../../../domain/ids';
import { unusedGiftCardsOf } from '../../../domain/queries/giftCards';
import {
  MAX_OPEN_REQUESTS,
  pendingRequests,
} from '../../../domain/queries/requests';
import { Requests } from '../../../domain/records/requests';
import { refusalOf } from '../../support/server';
import { childWith } from './scene';

test('asking moves no money, and approving debits it into a pending transaction', async () => {
  const { driver, family, child, balances, ledgerOf } = await childWith({
    spend: 1500,
  });
  const id = await askForGiftCard(driver, child, 1000);
  expect((await balances()).spend).toBe(1500);

  await decideRequest(driver, family.owner, id, 'approve');
  expect((await balances()).spend).toBe(500);
  expect((await ledgerOf(id))[0]).toMatchObject({
    type: 'giftcard',
    status: 'pending',
    fromArea: 'spend',
    actor: { name: 'Dana' },
  });
});

test('after one parent approves a gift card, the other cannot reject it', async () => {
  const { driver, family, child, approve, balances, read } = await childWith({
    spend: 1500,
  });
  const sam = await addCoParent(driver, family);
  const { id } = await approve(askForGiftCard(driver, child, 1000));

  const stale = { code: 'requestAlreadyApproved', params: { name: 'Dana' } };
  for (const decision of ['reject', 'approve']) {
    expect(
      await refusalOf(decideRequest(driver, sam.signIn, id, decision)),
    ).toEqual(stale);
  }
  expect(await refusalOf(withdrawRequest(driver, child, id))).toEqual(stale);
  expect(await read().list(unusedGiftCardsOf(child.id))).toHaveLength(1);
  expect((await balances()).spend).toBe(500);
});

test('a request is checked against the balance when made, and again when approved', async () => {
  const { driver, child, approve, request } = await childWith({
    spend: 1500,
    share: 300,
  });
  expect(await refusalOf(askToDonate(driver, child, 500))).toEqual({
    code: 'insufficientArea',
    params: { area: 'share', balanceCents: 300 },
    field: 'amountCents',
  });

  const id = await askForGiftCard(driver, child, 1000);
  await moveMoney(driver, child.signIn, child.id, 'spend', 'share', 600);
  expect(await refusalOf(approve(id))).toMatchObject({
    code: 'insufficientArea',
    params: { balanceCents: 900 },
  });
  expect((await request(id)).status).toBe('pending');

  await moveMoney(driver, child.signIn, child.id, 'share', 'spend', 100);
  expect((await approve(id)).status).toBe('fulfilled');
});

test('two approvals at once never overdraw Spend', async () => {
  const { driver, family, child, balances, read } = await childWith({
    spend: 1500,
  });
  const ids = [
    await askForGiftCard(driver, child, 1000),
    await askForGiftCard(driver, child, 1000),
  ];
  await Promise.allSettled(
    ids.map(id => decideRequest(driver, family.owner, id, 'approve')),
  );
  await driver.settle();
  expect((await balances()).spend).toBe(500);
  expect(await read().list(unusedGiftCardsOf(child.id))).toHaveLength(1);
});

test('a rejection keeps its reason, tells the child, and is final', async () => {
  const { driver, family, child, approve, balances, request, listenAs } =
    await childWith({ spend: 1500 });
  const notices = await listenAs(child.signIn);
  const id = await askForGiftCard(driver, child, 1000);
  await decideRequest(
    driver,
    family.owner,
    id,
    'reject',
    '  After your\nbirthday ',
  );

  expect(await request(id)).toMatchObject({
    status: 'rejected',
    reason: 'After your birthday',
  });
  expect(await notices()).toEqual(['requestRejected']);
  expect((await refusalOf(approve(id))).code).toBe('requestAlreadyRejected');
  expect((await balances()).spend).toBe(1500);
});

test('only the child who asked can withdraw a request, and no child can approve one', async () => {
  const { driver, family, child, approve } = await childWith({ spend: 1500 });
  const sibling = await addChild(driver, family, { displayName: 'Ben' });
  const id = await askForGiftCard(driver, child, 1000);
  expect((await refusalOf(withdrawRequest(driver, sibling, id))).code).toBe(
    'notFound',
  );
  expect(
    (await refusalOf(decideRequest(driver, child.signIn, id, 'approve'))).code,
  ).toBe('notAllowed');

  await withdrawRequest(driver, child, id);
  await withdrawRequest(driver, child, id);
  expect(await refusalOf(approve(id))).toEqual({
    code: 'requestAlreadyWithdrawn',
    params: { name: 'Maya' },
  });
});

test('an ask and an approval whose answers were lost happen once, even if the provider has gone since', async () => {
  const { driver, family, child, balances, read } = await childWith({
    spend: 3000,
  });
  const asking = {
    operationId: newId(),
    childId: child.id,
    brandId: 'quillfern',
    amountCents: 1000,
  };
  const ask = () => driver.call(child.signIn, 'requestGiftCard', asking);
  const { requestId } = await ask();
  const approval = { operationId: newId(), requestId, decision: 'approve' };
  await driver.call(family.owner, 'approveRequest', approval);

  delete driver.world.gateways.giftCards;
  expect(await ask()).toEqual({ requestId });
  await driver.call(family.owner, 'approveRequest', approval);
  expect((await balances()).spend).toBe(2000);
  expect(await read().list(pendingRequests())).toEqual([]);
});

test('parents get a notice below 20.00 and a text from 20.00, and a notice too if either has texts off', async () => {
  const { driver, family, child, listenAs } = await childWith({ spend: 2000 });
  const notices = await listenAs(family.owner);
  await askForGiftCard(driver, child, 1999);
  expect(await notices()).toEqual(['requestMade']);
  expect(await lastText(driver, family.phone)).not.toContain('Maya');

  await askForGiftCard(driver, child, 2000);
  expect(await notices()).toHaveLength(1);
  expect(await lastText(driver, family.phone)).toMatch(
    /Maya asks for a \$20\.00 Quillfern Books gift card\. Reply YES \d+/,
  );

  await driver.call(family.owner, 'setMyTexts', { smsOptIn: false });
  await askForGiftCard(driver, child, 2000);
  expect(await notices()).toHaveLength(2);

  const { phone } = await addCoParent(driver, family);
  const before = await notices();
  await askForGiftCard(driver, child, 2000);
  expect(await notices()).toEqual([...before, 'requestMade']);
  expect(await lastText(driver, phone)).toContain('Maya asks');
});

test('a YES by text buys the card, but not once the request is withdrawn', async () => {
  const { driver, family, child, balances, request } = await childWith({
    spend: 5000,
  });
  async function ask() {
    const id = await askForGiftCard(driver, child, 2000);
    await driver.settle();
    const [yes] = (await lastText(driver, family.phone)).match(/YES \d+/);
    return { id, yes };
  }
  const withdrawn = await ask();
  const kept = await ask();
  await withdrawRequest(driver, child, withdrawn.id);
  await replyByText(driver, family.phone, withdrawn.yes);
  expect((await balances()).spend).toBe(5000);

  await replyByText(driver, family.phone, kept.yes);
  expect((await request(kept.id)).status).toBe('fulfilled');
  expect((await balances()).spend).toBe(3000);
});

test('leaving Save is done at the approval, with no provider', async () => {
  const { driver, child, approve, balances, ledgerOf } = await childWith({
    save: 1000,
  });
  const { requestId } = await moveMoney(
    driver,
    child.signIn,
    child.id,
    'save',
    'spend',
    400,
  );
  expect(await approve(requestId)).toMatchObject({
    kind: 'save_withdraw',
    status: 'fulfilled',
  });
  expect(await balances()).toEqual({ save: 600, share: 0, spend: 400 });
  expect((await ledgerOf(requestId))[0]).toMatchObject({
    type: 'transfer',
    status: 'posted',
  });
});

test('amounts, open requests and requests in a day each have a limit', async () => {
  const { driver, child, request, multiply } = await childWith({ spend: 1500 });
  const ask = (amount = 100) => askForGiftCard(driver, child, amount);
  for (const amount of [99, 1_000_001]) {
    expect((await refusalOf(ask(amount))).code).toBe('amountRange');
  }

  for (let count = 0; count < MAX_REQUESTS_A_DAY; count++) {
    await withdrawRequest(driver, child, await ask());
  }
  expect((await refusalOf(ask())).code).toBe('askedTooOften');
  await driver.setClock(driver.world.now() + DAY);

  const id = await ask();
  await multiply(Requests, await request(id), MAX_OPEN_REQUESTS - 1);
  expect((await refusalOf(ask())).code).toBe('tooManyRequests');
  await withdrawRequest(driver, child, id);
  await expect(ask()).resolves.toEqual(expect.any(String));
});
