import { localDay } from '../../../domain/days';
import {
  AREA_KINDS,
  cents,
  sumCents,
  type AreaKind,
} from '../../../domain/money';
import { ref, type Ref } from '../../../domain/query';
import { Families } from '../../../domain/records/family';
import {
  areaId,
  Areas,
  Funds,
  FUNDS_ID,
  Transactions,
  type Account,
  type Leg,
  type Transaction,
} from '../../../domain/records/ledger';
import { refuse } from '../core/refuse';
import type { Work } from '../core/work';
import { areaBalance, familyFunds } from './balances';

type Outcome = Pick<Transaction, 'status' | 'reason' | 'externalRef'>;

export type Entry = Pick<
  Transaction,
  'id' | 'type' | 'childId' | 'amountCents' | 'actor'
> &
  Partial<Outcome & Pick<Transaction, 'memo' | 'linkedId'>> & {
    /** What each account gains, in cents. A debt grows as `owed` loses. */
    legs: Partial<Record<Account, number>>;
  };

const isArea = (account: Account): account is AreaKind =>
  AREA_KINDS.some(kind => kind === account);

/** For a handler's `needs`: the balances that posting to these accounts reads. */
export const balanceRefs = (childId: string, accounts: readonly Account[]) =>
  accounts.map(
    (account): Ref =>
      isArea(account)
        ? ref(Areas, areaId(childId, account))
        : ref(Funds, FUNDS_ID),
  );

async function changeArea(
  work: Work,
  childId: string,
  kind: AreaKind,
  change: number,
) {
  const before = await areaBalance(work, childId, kind);
  if (before + change < 0) {
    refuse('insufficientArea', { area: kind, balanceCents: before });
  }
  const balanceCents = cents(before + change);
  work.put(Areas, { id: areaId(childId, kind), childId, kind, balanceCents });
}

async function changeFunds(work: Work, { family = 0, owed = 0 }) {
  const before = await familyFunds(work);
  const balanceCents = cents(before.balanceCents + family);
  const owedCents = cents(before.owedCents - owed);
  if (balanceCents < 0) {
    refuse('insufficientFamily', { shortCents: -balanceCents });
  }
  if (owedCents < 0) {
    throw new Error('More was repaid than was owed');
  }
  work.put(Funds, { id: FUNDS_ID, balanceCents, owedCents });
}

function onlyArea(legs: Leg[]) {
  const [area, ...others] = legs.map(leg => leg.account).filter(isArea);
  return area && others.length === 0 ? area : null;
}

/**
 * The only code that changes a balance. It writes the legs and the balances that they add up to
 * inside the caller's transaction. Await each post before the next.
 */
export async function post(work: Work, entry: Entry): Promise<Transaction> {
  const { childId } = entry;
  const legs = (Object.entries(entry.legs) as [Account, number][])
    .map(([account, change]) => ({ account, cents: cents(change) }))
    .filter(leg => leg.cents !== 0);
  if (sumCents(legs.map(leg => leg.cents)) !== 0) {
    throw new Error(`The legs of ${entry.id} do not sum to zero`);
  }
  if (!childId && legs.some(leg => isArea(leg.account))) {
    throw new Error(`${entry.id} changes an area but names no child`);
  }
  const [family] = await Promise.all([
    work.need(Families, work.familyId),
    (entry.legs.family || entry.legs.owed) && changeFunds(work, entry.legs),
    ...legs.map(
      ({ account, cents: change }) =>
        childId &&
        isArea(account) &&
        changeArea(work, childId, account, change),
    ),
  ]);
  return work.add(Transactions, {
    status: 'posted',
    memo: '',
    reason: null,
    linkedId: null,
    externalRef: null,
    ...entry,
    legs,
    familyId: work.familyId,
    fromArea: onlyArea(legs.filter(leg => leg.cents < 0)),
    toArea: onlyArea(legs.filter(leg => leg.cents > 0)),
    day: localDay(family.utcOffsets, work.now),
    createdAt: work.now,
    audited: false,
  });
}

/** Records how a pending transaction ended. Its legs stay: money goes back by a linked post. */
export async function conclude(
  work: Work,
  id: string,
  outcome: Partial<Outcome>,
) {
  const transaction = await work.need(Transactions, id);
  return work.put(Transactions, { ...transaction, ...outcome });
}
