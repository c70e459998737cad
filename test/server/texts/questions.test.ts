import { addCoParent, newPhone } from '../../../dev/driver/family';
import { giveMoney, moveMoney } from '../../../dev/driver/money';
import { buildPayday, lastText, replyByText } from '../../../dev/driver/payday';
import { askForGiftCard } from '../../../dev/driver/spend';
import { HOUR } from '../../../domain/days';
import { Parents } from '../../../domain/records/family';
import { Requests } from '../../../domain/records/requests';
import { MAX_REPLIES_AN_HOUR } from '../../../domain/texts/parseReply';
import { household, THURSDAY_TEXT } from '../payday/household';

async function withSpendingMoney() {
  const home = await household();
  await giveMoney(home.driver, home.family, home.maya.id, { spend: 60_00 });
  return {
    ...home,
    ask: amount => askForGiftCard(home.driver, home.maya, amount),
    statusOf: async id => (await home.read().need(Requests, id)).status,
  };
}

const getsTexts = async ({ read, family }) =>
  (await read().need(Parents, family.owner.session.userId)).smsOptIn;

test("Thursday's text numbers each waiting request, and YES approves the payday alone", async () => {
  const home = await withSpendingMoney();
  const [large, small] = [await home.ask(25_00), await home.ask(5_00)];
  await buildPayday(home.driver, home.family);
  expect(await lastText(home.driver, home.family.phone)).toMatch(
    /\(#13\)\.\nAlso waiting:\n- Maya .*\$25\.00.*: YES 11 or NO 11\n- Maya .*\$5\.00.*: YES 12 or NO 12$/,
  );

  await home.text('YES');
  expect(await home.text('YES')).toMatch(
    /Nothing changed.*payday of \$5\.00 is approved/,
  );
  expect([await home.statusOf(large), await home.statusOf(small)]).toEqual([
    'pending',
    'pending',
  ]);

  expect(await home.text('yes #12')).toMatch(
    /Approved by Dana: Maya .*\$5\.00/,
  );
  expect(await home.text('N 11')).toMatch(/Declined by Dana: Maya .*\$25\.00/);
  expect(await home.text('YES 11')).toMatch(
    /Nothing changed\. Declined by Dana/,
  );
  expect((await home.balances()).spend).toBe(55_00);
  expect((await home.payday()).status).toBe('approved');
});

test('a bare reply after a newer question moves nothing, and lists what is open', async () => {
  const home = await withSpendingMoney();
  await buildPayday(home.driver, home.family);
  const requestId = await home.ask(25_00);
  expect(await home.text('YES')).toMatch(
    /nothing changed.*payday.*YES 11.*gift card.*YES 12/s,
  );
  expect((await home.payday()).status).toBe('pending');

  await home.text('YES 11');
  expect(await home.text('YES')).toMatch(/nothing changed/);
  expect(await home.text('YES 99')).toMatch(/99 is not an open question/);
  expect(await home.statusOf(requestId)).toBe('pending');

  await home.driver.travelTo(Date.parse(THURSDAY_TEXT) + 48 * HOUR);
  expect(await home.text('YES')).toMatch(/Approved by Dana/);
});

test('the second parent to answer is told who was first, and a request that is short stays open', async () => {
  const home = await withSpendingMoney();
  const { driver, family, maya } = home;
  const sam = await addCoParent(driver, family);
  await home.ask(25_00);
  await home.text('YES');
  expect(await replyByText(driver, sam.phone, 'NO')).toMatch(
    /Nothing changed\. Approved by Dana/,
  );

  const requestId = await home.ask(30_00);
  await moveMoney(driver, maya.signIn, maya.id, 'spend', 'save', 10_00);
  expect(await home.text('YES 12')).toMatch(/Spend has only \$25\.00 now/);
  expect(await home.statusOf(requestId)).toBe('pending');
});

test('near misses, strangers, bad signatures and a lost phone decide nothing', async () => {
  const home = await household();
  const { driver, family } = home;
  const sam = await addCoParent(driver, family);
  await buildPayday(driver, family);
  const question = await lastText(driver, family.phone);
  for (const body of [
    'yesterday',
    'yes but not Ben',
    `Liked “${question}”`,
    '',
  ]) {
    expect(await home.text(body)).toMatch(
      /didn't understand.*YES 11 or NO 11/s,
    );
  }
  expect(await replyByText(driver, newPhone(), 'YES')).toBe('');

  const signed = await driver.controls.sms.signedReply(family.phone, 'HELP');
  const altered = { ...signed, rawBody: signed.rawBody.replace('HELP', 'YES') };
  expect(await driver.deliver('smsReply', altered)).toEqual({ status: 403 });

  await driver.call(family.owner, 'reportLostPhone', {
    parentId: sam.id,
    deviceId: null,
    freezeCards: false,
  });
  expect(await replyByText(driver, sam.phone, 'YES')).toBe('');
  expect((await home.payday()).status).toBe('pending');
});

test('a reply that is delivered again answers no later question', async () => {
  const home = await household();
  const { driver, family } = home;
  const signed = await driver.controls.sms.signedReply(family.phone, 'YES');
  await buildPayday(driver, family);
  await driver.deliver('smsReply', signed);
  const { id } = await buildPayday(driver, family);
  expect(await driver.deliver('smsReply', signed)).toEqual({ status: 200 });
  await driver.settle();
  expect((await home.payday(id)).status).toBe('pending');
  expect(await home.texts(/is approved/)).toHaveLength(1);
});

test('CANCEL stops texts and declines nothing, and then YES only opts back in', async () => {
  const home = await household();
  await buildPayday(home.driver, home.family);
  await home.text('CANCEL');
  await home.text('NO');
  expect(await getsTexts(home)).toBe(false);

  expect(await home.text('YES')).toMatch(/Texts are on\. Nothing was approved/);
  expect(await getsTexts(home)).toBe(true);
  expect(await home.text('YES')).toMatch(/nothing changed/);
  expect(await home.text('YES 11')).toMatch(/not an open question/);
  expect((await home.payday()).status).toBe('pending');

  expect(await home.text('Stop.')).toMatch(/Texts are off/);
  expect(await home.text('BALANCE')).toMatch(/Reply START/);
  await home.text('unstop');
  expect(await getsTexts(home)).toBe(true);
});

test("Thursday's text is sent once when the provider loses its answer", async () => {
  const home = await household();
  const { driver, family } = home;
  await driver.controls.sms.setBehaviour('timeOut');
  await buildPayday(driver, family);
  expect(await home.texts(/Payday for/)).toHaveLength(0);
  for (const [hours, behaviour] of ['loseAnswer', 'succeed'].entries()) {
    await driver.controls.sms.setBehaviour(behaviour);
    await driver.travelTo(Date.parse(THURSDAY_TEXT) + (hours + 1) * HOUR);
  }
  expect(await home.texts(/Payday for/)).toHaveLength(1);
});

test('past the hourly limit a parent is told once, and only STOP and START count', async () => {
  const home = await household();
  const { driver, family } = home;
  await buildPayday(driver, family);
  for (let count = 0; count < MAX_REPLIES_AN_HOUR; count++) {
    await driver.controls.sms.reply(family.phone, 'HELP');
  }
  expect(await home.text('YES')).toMatch(
    /more than 30 texts in an hour.*60 minutes/,
  );
  expect(await home.text('YES')).toBe('');
  expect(await home.texts(/You can text/)).toHaveLength(MAX_REPLIES_AN_HOUR);
  expect((await home.payday()).status).toBe('pending');
  await home.text('STOP');
  expect(await getsTexts(home)).toBe(false);
  await home.text('START');

  await driver.setClock(Date.parse(THURSDAY_TEXT) + HOUR);
  expect(await home.text('BALANCE')).toMatch(/Family balance/);
});
