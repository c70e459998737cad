import { AREA_KINDS } from '../../../domain/money';
import { TopUps } from '../../../domain/records/funding';
import { BONUS_MODES, Bonuses } from '../../../domain/records/money';
import { idOf } from '../../standIns/payments/books';
import type { Household } from '../household';
import type { Moves } from './move';

async function topUp(home: Household) {
  const { dice, run, family } = home;
  const started = await home.call(home.parent(), 'fundFamily', {
    operationId: home.operationId(),
    amountCents: home.amount(1000, 9000),
  });
  if (started && dice.bool({ likelihood: 90 })) {
    const outcome = dice.weighted(['paid', 'failed'] as const, [9, 1]);
    home.did(`checkout ${outcome}`);
    await run.driver.controls.payments.finishCheckout(
      idOf({ familyId: family.familyId, recordId: started.result.topUpId }),
      outcome,
      { loseWebhook: run.strikes('lost webhook', 10) },
    );
  }
}

async function cancelTopUp(home: Household) {
  const [open] = await home.find(TopUps, { status: 'pending' });
  return open && home.call(home.parent(), 'cancelTopUp', { topUpId: open.id });
}

async function dispute(home: Household) {
  const { payments } = home.run.driver.controls;
  const paid = (await payments.checkouts(home.family.familyId)).filter(
    ({ status }) => status === 'paid',
  );
  const open = paid.find(checkout => checkout.dispute?.status === 'open');
  const next = open ?? paid.find(checkout => !checkout.dispute);
  if (next) {
    const status = open ? home.dice.pickone(['won', 'lost'] as const) : 'open';
    home.did(`dispute ${status}`);
    await payments.dispute(next.id, status);
  }
}

async function bankAnswers(home: Household) {
  const { payments } = home.run.driver.controls;
  const [latest] = await payments.transfers(home.family.familyId);
  if (latest) {
    const status = home.dice.pickone(['succeeded', 'rejected'] as const);
    home.did(`bank transfer ${status}`);
    await payments.finishTransfer(latest.id, status);
  }
}

async function payBonus(home: Household) {
  const amountCents = home.amount(50, 2500);
  const mode = home.dice.pickone([...BONUS_MODES]);
  const paid = await home.call(home.parent(), 'payBonus', {
    operationId: home.operationId(),
    childId: home.child().id,
    amountCents,
    mode,
  });
  home.confirm('bonus', paid && mode !== 'payday' ? amountCents : 0);
}

async function takeBackBonus(home: Household) {
  const status = home.dice.pickone(['paid', 'queued'] as const);
  const [bonus] = (await home.find(Bonuses, { status })).sort(
    (a, b) => b.createdAt - a.createdAt,
  );
  const operationId = home.operationId();
  return (
    bonus &&
    home.call(home.parent(), 'takeBackBonus', {
      operationId,
      bonusId: bonus.id,
    })
  );
}

async function moveMoney(home: Household) {
  const { dice } = home;
  const child = home.child();
  const amountCents = home.amount(1, 800);
  const moved = await home.call(
    dice.pickone([child.signIn, home.parent()]),
    'moveMoney',
    {
      operationId: home.operationId(),
      childId: child.id,
      from: dice.pickone([...AREA_KINDS]),
      to: dice.pickone([...AREA_KINDS]),
      amountCents,
    },
  );
  home.confirm('transfer', moved?.result.requestId === null ? amountCents : 0);
}

async function cashOut(home: Household) {
  const part = () => home.amount(0, 200);
  const parts = { save: part(), share: part(), spend: part() };
  const paid = await home.call(home.parent(), 'cashOut', {
    operationId: home.operationId(),
    childId: home.child().id,
    parts,
  });
  home.confirm('cash_out', paid ? parts.save + parts.share + parts.spend : 0);
}

async function withdraw(home: Household) {
  const amountCents = home.amount(1, 9000);
  const sent = await home.call(home.parent(), 'withdrawFunds', {
    operationId: home.operationId(),
    amountCents,
  });
  home.confirm('withdrawal', sent ? amountCents : 0);
}

export const moneyMoves = {
  topUp: [4, topUp],
  cancelTopUp: [1, cancelTopUp],
  dispute: [0.5, dispute],
  bankAnswers: [1, bankAnswers],
  payBonus: [7, payBonus],
  takeBackBonus: [1, takeBackBonus],
  moveMoney: [9, moveMoney],
  cashOut: [2, cashOut],
  withdraw: [2, withdraw],
} satisfies Moves;
