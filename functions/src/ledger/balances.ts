import { chargeLegs, creditLegs } from '../../../domain/funds';
import { AREA_KINDS, ZERO, type AreaKind } from '../../../domain/money';
import {
  areaId,
  Areas,
  Funds,
  FUNDS_ID,
  NO_FUNDS,
} from '../../../domain/records/ledger';
import type { Reader } from '../core/reader';
import type { Work } from '../core/work';

export function openAreas(work: Work, childId: string) {
  for (const kind of AREA_KINDS) {
    work.add(Areas, {
      id: areaId(childId, kind),
      childId,
      kind,
      balanceCents: ZERO,
    });
  }
}

export const areaBalance = async (
  reader: Reader,
  childId: string,
  kind: AreaKind,
) => (await reader.get(Areas, areaId(childId, kind)))?.balanceCents ?? ZERO;

export async function areaBalances(reader: Reader, childId: string) {
  const [save, share, spend] = await Promise.all([
    areaBalance(reader, childId, 'save'),
    areaBalance(reader, childId, 'share'),
    areaBalance(reader, childId, 'spend'),
  ]);
  return { save, share, spend };
}

export const familyFunds = async (reader: Reader) =>
  (await reader.get(Funds, FUNDS_ID)) ?? NO_FUNDS;

export const chargeFamily = async (reader: Reader, amount: number) =>
  chargeLegs(await familyFunds(reader), amount);

export const creditFamily = async (reader: Reader, amount: number) =>
  creditLegs(await familyFunds(reader), amount);
