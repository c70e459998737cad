import { Paydays, type Payday } from '../../../domain/records/payday';
import { SmsPrompts } from '../../../domain/records/texts';
import type { Household } from '../household';
import type { Moves } from './move';

export const approvePayday = (home: Household, { id, revision }: Payday) =>
  home.call(home.parent(), 'approvePayday', {
    operationId: home.operationId(),
    paydayId: id,
    revision,
  });

async function decidePayday(home: Household) {
  const { dice } = home;
  const all = await home.find(Paydays);
  const unpaid = all.find(({ status }) => status !== 'paid');
  const payday = dice.bool({ likelihood: 85 }) ? unpaid : all[0];
  if (!payday) {
    return;
  }
  const { id: paydayId, revision } = payday;
  const name = dice.weighted(
    [
      'approvePayday',
      'declinePayday',
      'cancelPayday',
      'rebuildPayday',
    ] as const,
    [5, 1, 2, 3],
  );
  switch (name) {
    case 'approvePayday':
      return approvePayday(home, payday);
    case 'rebuildPayday':
      return home.call(home.parent(), name, {
        operationId: home.operationId(),
        paydayId,
      });
    default:
      return home.call(home.parent(), name, { paydayId, revision });
  }
}

async function sendText(home: Household) {
  const { dice } = home;
  const { phone, signIn } = dice.pickone(home.parents);
  const [prompt] = await home.find(SmsPrompts, {
    parentId: signIn.session.userId,
    result: null,
  });
  const number = prompt?.number ?? dice.d20();
  const weights = {
    ' Yes! ': 8,
    no: 1,
    [`YES ${number}`]: 8,
    [`n ${number}`]: 2,
    'OK ALL': 3,
    'ok 1 3': 1,
    BALANCE: 1,
    'freeze child1': 1,
    'SICK Child2': 1,
    yesterday: 1,
    STOP: 1,
    START: 2,
  };
  const body = dice.weighted(Object.keys(weights), Object.values(weights));
  home.did('text', body);
  await home.run.driver.controls.sms.reply(phone, body);
}

export const paydayMoves = {
  decidePayday: [5, decidePayday],
  sendText: [6, sendText],
} satisfies Moves;
