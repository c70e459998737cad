import { Card } from '../../components/Card';
import { useWeekTally } from '../../hooks/useWeekTally';
import { WeekEarnings } from './WeekEarnings';

/** Shows nothing in a week without chores. */
export function EarningsCard({ childId }: { childId: string }) {
  const week = useWeekTally(childId).data;
  return week?.total ? (
    <Card>
      <WeekEarnings {...week} />
    </Card>
  ) : null;
}
