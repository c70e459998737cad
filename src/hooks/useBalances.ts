import { useMemo } from 'react';
import { ZERO, type AreaKind, type ByArea } from '../../domain/money';
import { areasOf } from '../../domain/queries/ledger';
import {
  areaId,
  Funds,
  FUNDS_ID,
  NO_FUNDS,
  type Area,
  type FamilyFunds,
} from '../../domain/records/ledger';
import { useLive, useRecord, type Live, type Shown } from './useLive';

export function useAreas(childId: string): Live<ByArea<Shown<Area>>> {
  const live = useLive(areasOf(childId));
  const rows = live.data;
  const data = useMemo(() => {
    const area = (kind: AreaKind) =>
      rows?.find(row => row.kind === kind) ?? {
        id: areaId(childId, kind),
        childId,
        kind,
        balanceCents: ZERO,
      };
    return (
      rows && { save: area('save'), share: area('share'), spend: area('spend') }
    );
  }, [rows, childId]);
  return { ...live, data };
}

/** For parents. */
export function useFunds(): Live<Shown<FamilyFunds>> {
  const live = useRecord(Funds, FUNDS_ID);
  return { ...live, data: live.data === null ? NO_FUNDS : live.data };
}
