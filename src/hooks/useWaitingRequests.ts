import { useMemo } from 'react';
import { pendingRequests } from '../../domain/queries/requests';
import type { Request } from '../../domain/records/requests';
import { useLive, type Live } from './useLive';

/** For parents, oldest first. A request leaves it at the tap that decides it. */
export function useWaitingRequests(): Live<Request[]> {
  const { data: listed, ...live } = useLive(pendingRequests());
  const data = useMemo(() => listed?.filter(row => !row.pending), [listed]);
  return { ...live, data };
}
