import { cardOrder } from '../../../dev/driver/card';
import { calls } from '../../../domain/calls';
import * as records from '../../../domain/records';
import { fixture, storedIn } from '../../support/fixture';

const { middle, coParent, owner } = fixture.sessions;
const childId = middle.userId;

const first = (collection, values = {}) =>
  storedIn(collection).find(record =>
    Object.entries(values).every(([field, value]) => record[field] === value),
  );

const instance = first(records.Instances, { childId, status: 'submitted' });
const payday = first(records.Paydays, { status: 'pending' });

/** The fields that name a record of the demo family. Those of a child are Maya's. */
export const OUR_IDS = {
  childId,
  childIds: [childId],
  parentId: coParent.userId,
  deviceId: middle.deviceId,
  choreId: instance.choreId,
  instanceId: instance.id,
  instances: [{ instanceId: instance.id, revision: instance.revision }],
  spellId: first(records.AwaySpells).id,
  paydayId: payday.id,
  bonusId: first(records.Bonuses, { childId }).id,
  topUpId: first(records.TopUps, { status: 'paid' }).id,
  requestId: first(records.Requests, { childId, status: 'pending' }).id,
  giftCardId: first(records.GiftCards, { childId }).id,
  cardId: first(records.Cards).id,
};

/** A sound value for every field that a call takes, by its name. */
const SAMPLES = {
  ...cardOrder(childId),
  ...first(records.Children),
  ...first(records.Chores),
  ...first(records.Families),
  ...JSON.parse(fixture.device.device).data.pairing,
  ...OUR_IDS,
  familyId: owner.familyId,
  id: '0123456789abcdef',
  revision: 1,
  amountCents: 1000,
  address: 'push-address',
  after: null,
  area: 'save',
  basisPoints: 100,
  brandId: 'quillfern',
  charityId: 'whiskerwick',
  code: '123456',
  consent: true,
  decision: 'approve',
  deviceName: 'Phone',
  firstDay: '2027-01-20',
  lastDay: '2027-01-20',
  freezeCards: true,
  unfreezeCards: true,
  from: 'spend',
  to: 'save',
  frozen: true,
  message: 'Well done',
  mode: 'spend',
  note: 'A note',
  parts: { save: 1, share: 0, spend: 0 },
  phone: '+12025550177',
  pin: '4321',
  proof: { phone: '+12025550177', ticket: 'ticket' },
  range: '1W',
  reason: 'sick',
  recoveryCode: 'CDF3 HJ47 KMN6 PRT9 WX34',
  repeatUntil: null,
  replaces: middle.deviceId,
  smsOptIn: true,
  symbol: 'RKTL',
  symbols: ['RKTL'],
  text: 'rocket',
  tickedAt: fixture.clock.now,
  used: true,
  verdict: 'approved',
  wanted: true,
};

const BY_CALL = {
  reportLostPhone: { deviceId: null },
  openPaySlip: { paydayId: '2027-01-08' },
};

/** Every call of the contract, with a sound input. */
export const EVERY_CALL = Object.entries(calls).map(([name, spec]) => ({
  name,
  spec,
  input: {
    ...Object.fromEntries(
      Object.keys(spec.input.shape).map(field => [field, SAMPLES[field]]),
    ),
    ...BY_CALL[name],
  },
}));
