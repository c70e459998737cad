import { familyParents } from '../../domain/queries/family';
import type { Parent } from '../../domain/records/family';
import { useLive, type Live } from './useLive';
import { useSession } from './useSession';

export interface BothParents {
  me: Parent;
  other: Parent | undefined;
  /** The signed-in parent first. */
  all: Parent[];
}

export function useParents(): Live<BothParents> {
  const { userId } = useSession();
  const live = useLive(familyParents());
  const me = live.data?.find(({ id }) => id === userId);
  const other = live.data?.find(({ id }) => id !== userId);
  return {
    ...live,
    data: me && { me, other, all: other ? [me, other] : [me] },
  };
}
