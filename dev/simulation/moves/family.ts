import { Children } from '../../../domain/records/family';
import type { Household } from '../household';
import type { Moves } from './move';

export const ZONES = [
  'America/New_York',
  'America/Los_Angeles',
  'Pacific/Honolulu',
  'Pacific/Guam',
  'Europe/Prague',
  'Australia/Lord_Howe',
  'America/Santiago',
];

async function changeChild(home: Household) {
  const { dice } = home;
  const [child] = await home.find(Children, { id: home.child().id });
  const splitSave = dice.integer({ min: 0, max: 60 });
  const splitShare = dice.integer({ min: 0, max: 40 });
  return (
    child &&
    home.call(home.parent(), 'updateChild', {
      childId: child.id,
      displayName: child.displayName,
      birthDate: child.birthDate,
      allowanceCents: home.amount(0, 1500),
      splitSave,
      splitShare,
      splitSpend: 100 - splitSave - splitShare,
    })
  );
}

const setInterest = (home: Household) =>
  home.call(home.parent(), 'setInterest', {
    childId: home.child().id,
    basisPoints: home.dice.pickone([0, 25, 100]),
  });

function changeSettings(home: Household) {
  const { dice } = home;
  return home.call(
    home.parent(),
    'updateSettings',
    dice.pickone([
      { timezone: dice.pickone(ZONES) },
      { textTime: dice.pickone(['00:00', '02:30', '08:00', '23:59']) },
      { requireSaveApproval: dice.bool() },
      { stockArea: dice.pickone(['save', 'spend'] as const) },
    ]),
  );
}

export const familyMoves = {
  changeChild: [1, changeChild],
  setInterest: [0.5, setInterest],
  changeSettings: [1.5, changeSettings],
} satisfies Moves;
