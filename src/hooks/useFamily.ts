import { createContext, use } from 'react';
import { familyChildren } from '../../domain/queries/family';
import { ref } from '../../domain/query';
import { Children, type Child, type Family } from '../../domain/records/family';
import { useLive, type Live } from './useLive';
import { useIsParent } from './useSession';

export const FamilyContext = createContext<Family | null>(null);

/** Signed-in screens open only once the family is known. */
export function useFamily(): Family {
  const family = use(FamilyContext);
  if (!family) {
    throw new Error('The family has not loaded');
  }
  return family;
}

/** For parents. Oldest first. */
export const useChildren = () => useLive(familyChildren());

/** For a parent, or for that child. Null once the child is deleted. */
export function useChild(childId: string): Live<Child | null> {
  const live = useLive(
    useIsParent() ? familyChildren() : ref(Children, childId),
  );
  const child = live.data?.find(({ id }) => id === childId) ?? null;
  return { ...live, data: live.data && child };
}

/** Empty until it is known. */
export const useChildName = (childId: string) =>
  useChild(childId).data?.displayName ?? '';
