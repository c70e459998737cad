import { useCallback, useEffect, useRef, useState } from 'react';

const HOLD_MS = 1500;

const updated = <Row extends { id: string }>(
  list: readonly Row[],
  newer: readonly Row[],
) => list.map(row => newer.find(({ id }) => id === row.id) ?? row);

/**
 * Keeps a list still for a moment after each decision, so that a second tap cannot land on a row
 * that has slid into the place of the first. `hold` takes the decided rows as they should show.
 */
export function useHeldRows<Row extends { id: string }>(
  current: readonly Row[],
) {
  const [frozen, setFrozen] = useState<readonly Row[]>();
  useEffect(() => {
    if (frozen) {
      const timer = setTimeout(() => setFrozen(undefined), HOLD_MS);
      return () => clearTimeout(timer);
    }
  }, [frozen]);

  const rows = frozen ? updated(frozen, current) : current;
  const shown = useRef(rows);
  useEffect(() => {
    shown.current = rows;
  });
  const hold = useCallback(
    (...decided: Row[]) => setFrozen(updated(shown.current, decided)),
    [],
  );
  return { rows, hold, holding: frozen !== undefined };
}
