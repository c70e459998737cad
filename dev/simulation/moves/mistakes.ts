import type { Household } from '../household';
import type { Moves } from './move';

const BAD_FIELDS = [
  { amountCents: -100 },
  { amountCents: 10.5 },
  { amountCents: '100' },
  { amountCents: 2 ** 60 },
  { childId: '../other' },
  { childId: 'nobody' },
  { operationId: 'a/b' },
  { balanceCents: 100 },
];

/** A bonus that must be refused: its input is bad, or a child asks for it. */
async function badCall(home: Household) {
  const { dice } = home;
  const child = home.child();
  const byChild = dice.bool({ likelihood: 25 });
  const input = {
    operationId: home.operationId(),
    childId: child.id,
    amountCents: 100,
    ...(!byChild && dice.pickone(BAD_FIELDS)),
  };
  const caller = byChild ? child.signIn : home.parent();
  if (await home.call(caller, 'payBonus', input as never)) {
    throw new Error(`A bad call was accepted: ${JSON.stringify(input)}`);
  }
}

export const mistakes = { badCall: [3, badCall] } satisfies Moves;
