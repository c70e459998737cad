import { useTranslation } from 'react-i18next';
import { paydaysUntil, USUAL_PAY_SLIPS, usualPay } from '../../../domain/goals';
import { paySlipsOf } from '../../../domain/queries/payday';
import { useChild } from '../../hooks/useFamily';
import { useLive } from '../../hooks/useLive';
import { useWeekTally } from '../../hooks/useWeekTally';

/** Words how long Save is likely to take to reach an amount. */
export function useOutlook(childId: string, saveCents: number) {
  const { t } = useTranslation();
  const child = useChild(childId).data;
  const slips = useLive(paySlipsOf(childId, USUAL_PAY_SLIPS)).data;
  const week = useWeekTally(childId).data;
  return (neededCents: number) => {
    if (!child || !slips || !week) {
      return undefined;
    }
    const choreWeeks =
      slips.length > 0
        ? slips.map(({ choreCents }) => choreCents)
        : [week.earnedCents];
    const payCents = usualPay(child, choreWeeks);
    const count = paydaysUntil(neededCents, child, { saveCents, payCents });
    return count === undefined
      ? t('goals.farOff')
      : t('goals.paydaysToGo', { count });
  };
}
