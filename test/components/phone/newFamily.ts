import { Children, Families, Parents } from '../../../domain/records/family';
import { Areas } from '../../../domain/records/ledger';

export const NOW = Date.parse('2027-01-11T15:00:00Z');

const familyId = 'parkers';
const dana = { id: 'dana', name: 'Dana', role: 'parent' };

export const sessions = {
  guest: undefined,
  parent: { familyId, role: 'parent', userId: 'dana', deviceId: 'phone' },
  child: {
    familyId,
    role: 'child',
    userId: 'mia',
    childId: 'mia',
    deviceId: 'tablet',
  },
};

/** What a family with one child holds before anything has happened, by collection. */
export const records = {
  [Families.name]: [
    {
      id: familyId,
      name: 'The Parkers',
      familyCode: 'K7M2QX',
      timezone: 'America/New_York',
      utcOffsets: [{ from: 0, minutes: -300 }],
      textTime: '08:00',
      requireSaveApproval: true,
      stockArea: 'save',
      nextBuild: '2027-01-15',
      createdAt: NOW,
    },
  ],
  [Parents.name]: [
    {
      id: dana.id,
      displayName: dana.name,
      phone: '+16465550100',
      role: 'owner',
      smsOptIn: true,
      phoneLostAt: null,
      frozenWithPhone: [],
      recovery: 'saved',
    },
  ],
  [Children.name]: [
    {
      id: 'mia',
      displayName: 'Mia',
      birthDate: '2017-06-01',
      allowanceCents: 500,
      splitSave: 50,
      splitShare: 20,
      splitSpend: 30,
      interestBasisPoints: 0,
      firstPayday: '2027-01-15',
      consent: { by: dana, at: NOW },
      createdAt: NOW,
      deletedAt: null,
    },
  ],
  [Areas.name]: ['save', 'share', 'spend'].map(kind => ({
    id: `mia_${kind}`,
    childId: 'mia',
    kind,
    balanceCents: 0,
  })),
};
