import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useMemo,
  useReducer,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';

const Problems = createContext<{
  parts: string[];
  setParts?: Dispatch<SetStateAction<string[]>>;
  retries?: number;
  retryAll?(): void;
}>({ parts: [] });

/** The parts inside share one notice when they can't load. */
export function LoadProblems({ children }: PropsWithChildren) {
  const [parts, setParts] = useState<string[]>([]);
  const [retries, retryAll] = useReducer(count => count + 1, 0);
  const value = useMemo(
    () => ({ parts, setParts, retries, retryAll }),
    [parts, retries],
  );
  return <Problems value={value}>{children}</Problems>;
}

/** The first part with a problem speaks for the others, and tries all of them again. */
export function useLoadProblem(hasProblem: boolean, retry: () => void) {
  const id = useId();
  const { parts, setParts, retries, retryAll = retry } = use(Problems);
  useLayoutEffect(() => {
    if (hasProblem) {
      setParts?.(others => [...others, id]);
      return () => setParts?.(all => all.filter(one => one !== id));
    }
  }, [hasProblem, id, setParts]);

  const retryOwn = useEffectEvent(() => hasProblem && retry());
  useEffect(() => {
    if (retries) {
      retryOwn();
    }
  }, [retries]);

  return { alreadyTold: hasProblem && (parts[0] ?? id) !== id, retryAll };
}
