import { createStandIns } from '../../dev/standIns';
import { idOf } from '../../dev/standIns/payments/books';
import { newDriver } from '../support/server';
import { brokerContract } from './contracts/broker';
import { cardsContract } from './contracts/cards';
import { giftCardsContract } from './contracts/giftCards';
import { givingContract } from './contracts/giving';
import { paymentsContract } from './contracts/payments';
import { smsContract } from './contracts/sms';

const phone = '+16465550100';

/** One stand-in, with its webhooks caught instead of delivered. */
function standIn(name) {
  const { db, now } = newDriver().world;
  const caught = [];
  const { gateways, controls } = createStandIns({
    db,
    now,
    baseUrl: 'http://127.0.0.1',
    async deliver(_, request) {
      caught.push(request);
      return { status: 200 };
    },
  });
  return {
    now,
    gateway: gateways[name],
    vendor: controls[name],
    webhookOf: act => act.then(() => caught.pop()),
  };
}

describe('the SMS stand-in', () =>
  smsContract(() => {
    const { gateway, vendor, webhookOf } = standIn('sms');
    return {
      gateway,
      phone,
      deadNumber: () => vendor.setBehaviour('reject').then(() => phone),
      received: async () => (await vendor.inbox(phone)).map(text => text.body),
      reply: body => webhookOf(vendor.reply(phone, body)),
    };
  }));

describe('the payments stand-in', () =>
  paymentsContract(() => {
    const { gateway, vendor, webhookOf } = standIn('payments');
    return {
      gateway,
      phone,
      pay: (url, outcome) =>
        webhookOf(
          vendor.finishCheckout(new URL(url).searchParams.get('id'), outcome),
        ),
      dispute: paymentId => webhookOf(vendor.dispute(paymentId, 'open')),
      returnRefund: tag =>
        webhookOf(vendor.finishTransfer(idOf(tag), 'rejected')),
    };
  }));

describe('the gift card stand-in', () =>
  giftCardsContract(() => ({
    gateway: standIn('giftCards').gateway,
    order: { brandId: 'pixel-burrow', amountCents: 1000 },
    badOrder: { brandId: 'pixel-burrow', amountCents: 999 },
  })));

describe('the giving stand-in', () =>
  givingContract(() => ({
    gateway: standIn('giving').gateway,
    order: { charityId: 'whiskerwick', amountCents: 100 },
    badOrder: { charityId: 'nobody', amountCents: 100 },
  })));

describe('the broker stand-in', () =>
  brokerContract(() => {
    const { gateway, vendor, webhookOf, now } = standIn('broker');
    const symbol = 'MNR/C';
    return {
      gateway,
      symbol,
      now,
      payDividend: () => webhookOf(vendor.payDividend(symbol, 25)),
      splitInTwo: () => webhookOf(vendor.split(symbol, 2, 1)),
    };
  }));

describe('the card stand-in', () =>
  cardsContract(() => {
    const { gateway, vendor } = standIn('cards');
    return {
      gateway,
      refusedHolder: () => vendor.setBehaviour('reject').then(() => 'Anyone'),
      statusOf: async cardId => (await vendor.issued(cardId)).status,
      present: (...sale) =>
        vendor.ringUp(...sale).then(vendor.signedAuthorization),
      approves: answer => answer.approved,
      follow: (purchase, kind, amountCents) =>
        vendor.signedEvent(purchase, { kind, amountCents }),
    };
  }));
