import { capitalize } from 'es-toolkit';
import { AREA_KINDS, formatMoney } from '../../../domain/money';
import { familyChildren } from '../../../domain/queries/family';
import type { Child } from '../../../domain/records/family';
import { textOf } from '../../../domain/texts/format';
import type { Reader } from '../core/reader';
import { areaBalances, familyFunds } from '../ledger/balances';

async function childLine(reader: Reader, { id, displayName }: Child) {
  const areas = await areaBalances(reader, id);
  const parts = AREA_KINDS.map(
    kind => `${capitalize(kind)} ${formatMoney(areas[kind])}`,
  );
  return `${displayName}: ${parts.join(', ')}`;
}

export async function balances(reader: Reader) {
  const [{ balanceCents, owedCents }, children] = await Promise.all([
    familyFunds(reader),
    reader.list(familyChildren()),
  ]);
  return textOf(
    `Family balance ${formatMoney(balanceCents)}`,
    owedCents > 0 && `Owed ${formatMoney(owedCents)}`,
    ...(await Promise.all(children.map(child => childLine(reader, child)))),
  );
}
