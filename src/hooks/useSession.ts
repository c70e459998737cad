import { createContext, use } from 'react';
import type { Session } from '../../domain/session';

export const SessionContext = createContext<Session | null>(null);

/** For screens that only a signed-in person reaches. */
export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('Nobody is signed in');
  }
  return session;
}

export const useIsParent = () => useSession().role === 'parent';
