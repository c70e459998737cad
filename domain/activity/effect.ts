import { AREA_KINDS, sumCents } from '../money';
import type { Account, Transaction } from '../records/ledger';

const changeOf = ({ legs }: Transaction, accounts: readonly Account[]) =>
  sumCents(
    legs.filter(leg => accounts.includes(leg.account)).map(leg => leg.cents),
  );

/** What its child gained in all, or the family if it has no child. A move between areas is zero. */
export const netChangeOf = (transaction: Transaction) =>
  changeOf(transaction, transaction.childId ? AREA_KINDS : ['family', 'owed']);

export const areaChangesOf = (transaction: Transaction) => ({
  save: changeOf(transaction, ['save']),
  share: changeOf(transaction, ['share']),
  spend: changeOf(transaction, ['spend']),
});

export const familyChangeOf = (transaction: Transaction) =>
  changeOf(transaction, ['family']);
