import {
  obstacleIn,
  type Check,
  type Obstacle,
} from '../../../domain/household/obstacles';
import { useLiveEach, type Live } from '../../hooks/useLive';

export function useObstacles(checks: Check[]): Live<Obstacle[]> {
  const live = useLiveEach(checks.map(({ query }) => query));
  const rows = live.data;
  return {
    ...live,
    data:
      rows &&
      checks.flatMap(
        (check, index) => obstacleIn(check, rows[index] ?? []) ?? [],
      ),
  };
}
