import { Holdings } from '../../../domain/records/invest';
import { Requests } from '../../../domain/records/requests';
import type { Household } from '../household';
import { SYMBOLS } from '../market';
import type { Moves } from './move';

function asking(home: Household) {
  const { id: childId, signIn } = home.child();
  // One in five is large enough to be asked by text.
  const amountCents = home.dice.bool({ likelihood: 20 })
    ? home.amount(2000, 2500)
    : home.amount(100, 700);
  const operationId = home.operationId();
  return { signIn, input: { operationId, childId, amountCents } };
}

function askForGiftCard(home: Household) {
  const { signIn, input } = asking(home);
  const brandId = home.dice.weighted(['quillfern', 'pixel-burrow'], [9, 1]);
  return home.call(signIn, 'requestGiftCard', { ...input, brandId });
}

function askToDonate(home: Household) {
  const { signIn, input } = asking(home);
  const charityId = 'whiskerwick';
  return home.call(signIn, 'requestDonation', { ...input, charityId });
}

function askForStock(home: Household) {
  const { signIn, input } = asking(home);
  const symbol = home.dice.pickone(SYMBOLS);
  return home.call(signIn, 'requestStock', { ...input, symbol });
}

async function sellStock(home: Household) {
  const { dice } = home;
  const [holding] = await home.find(Holdings);
  const child = home.children.find(({ id }) => id === holding?.childId);
  if (holding && child) {
    await home.call(dice.pickone([child.signIn, home.parent()]), 'sellStock', {
      operationId: home.operationId(),
      childId: child.id,
      symbol: holding.symbol,
      area: holding.area,
      amountCents: dice.bool() ? null : home.amount(100, 500),
    });
  }
}

async function answerRequest(home: Household) {
  const { dice } = home;
  const status = dice.weighted(['pending', 'approved'] as const, [12, 1]);
  const [request] = await home.find(Requests, { status });
  const child = home.children.find(({ id }) => id === request?.childId);
  if (!request || !child) {
    return;
  }
  const requestId = request.id;
  await (dice.bool({ likelihood: 10 })
    ? home.call(child.signIn, 'withdrawRequest', { requestId })
    : home.call(home.parent(), 'approveRequest', {
        operationId: home.operationId(),
        requestId,
        decision: dice.weighted(['approve', 'reject'] as const, [5, 1]),
      }));
}

export const spendMoves = {
  askForGiftCard: [3, askForGiftCard],
  askToDonate: [2, askToDonate],
  askForStock: [3, askForStock],
  sellStock: [2, sellStock],
  answerRequest: [11, answerRequest],
} satisfies Moves;
