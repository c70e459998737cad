import { compact, mapValues } from 'es-toolkit';
import { t } from 'i18next';
import { areaChangesOf, netChangeOf } from '../../../domain/activity/effect';
import type { Transaction } from '../../../domain/records/ledger';
import { describeCause } from '../../i18n/describeCause';
import type { Story } from './story';

interface Look extends Pick<Story, 'icon' | 'tone'> {
  /** Its actor is the parent who said yes to it. */
  approved?: true;
}

const LOOKS: Record<Transaction['type'], Look> = {
  fund: { icon: 'bank-plus', tone: 'primary' },
  payday: { icon: 'cash-multiple', tone: 'emerald', approved: true },
  bonus: { icon: 'gift', tone: 'amber' },
  transfer: { icon: 'swap-horizontal', tone: 'cyan' },
  giftcard: { icon: 'wallet-giftcard', tone: 'indigo', approved: true },
  stock_buy: { icon: 'chart-line', tone: 'cyan', approved: true },
  stock_sell: { icon: 'chart-line', tone: 'emerald', approved: true },
  donation: { icon: 'hand-heart', tone: 'amber', approved: true },
  card_spend: { icon: 'credit-card', tone: 'indigo' },
  refund: { icon: 'cash-refund', tone: 'emerald' },
  bonus_takeback: { icon: 'undo-variant', tone: 'neutral' },
  dividend: { icon: 'sprout', tone: 'emerald' },
  cash_out: { icon: 'cash-fast', tone: 'indigo' },
  withdrawal: { icon: 'bank-minus', tone: 'primary' },
  dispute: { icon: 'scale-balance', tone: 'red' },
};

/** Their memo is a parent's own words. Any other memo names a brand, stock, charity or shop. */
const WITH_MESSAGE: Transaction['type'][] = [
  'bonus',
  'bonus_takeback',
  'cash_out',
];

function titleKey(transaction: Transaction) {
  const { type, childId, linkedId } = transaction;
  if (type === 'transfer' && !childId) {
    return 'repayment';
  }
  if (type === 'withdrawal' && !linkedId) {
    return 'payout';
  }
  return type === 'dispute' && netChangeOf(transaction) > 0
    ? 'disputeEnded'
    : type;
}

function statusOf({ status, legs }: Transaction): Story['status'] {
  if (status === 'failed') {
    const word = legs.length === 0 ? 'declined' : 'failed';
    return { label: t(`activity.status.${word}`), tone: 'red' };
  }
  return status === 'pending'
    ? { label: t('activity.status.pending'), tone: 'amber' }
    : undefined;
}

function notesOf(transaction: Transaction) {
  const { type, memo, reason, legs } = transaction;
  const parts = mapValues(areaChangesOf(transaction), part => Math.abs(part));
  const isSplit =
    type !== 'transfer' && compact(Object.values(parts)).length > 1;
  const owed = legs.find(leg => leg.account === 'owed')?.cents ?? 0;
  return compact([
    memo &&
      WITH_MESSAGE.includes(type) &&
      t('activity.quoted', { words: memo }),
    (type === 'payday' || isSplit) && t('activity.parts', parts),
    owed < 0 && t('activity.nowOwed', { owedCents: -owed }),
    owed > 0 &&
      type !== 'transfer' &&
      t('activity.repaid', { owedCents: owed }),
    reason && describeCause({ code: reason }),
  ]);
}

export function transactionStory(transaction: Transaction): Story {
  const { type, memo, actor, amountCents, fromArea, toArea } = transaction;
  const { approved, ...look } = LOOKS[type];
  const change = netChangeOf(transaction);
  return {
    ...look,
    title: t(`activity.titles.${titleKey(transaction)}`, {
      context: memo ? 'named' : undefined,
      memo,
      fromArea,
      toArea,
    }),
    by: actor ? { actor, did: approved ? 'approved' : 'plain' } : undefined,
    // A failed order keeps its minus, because its refund is a row too and the rows must add up.
    amount:
      change === 0
        ? { cents: amountCents, voided: transaction.status === 'failed' }
        : { cents: change, signed: true },
    status: statusOf(transaction),
    notes: notesOf(transaction),
  };
}
