import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { localDay } from '../../../domain/days';
import { isUnopened } from '../../../domain/payday/slips';
import type { PaydayLine } from '../../../domain/records/payday';
import { Celebration } from '../../components/Celebration';
import { HeroBalance } from '../../components/HeroBalance';
import { Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useChild, useFamily } from '../../hooks/useFamily';
import { useIsParent } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { formatWeekRange } from '../../i18n/dates';
import { send } from '../../store/send';

/** Whether this is the child's first look at the paid slip. It marks the slip as opened. */
function useFirstLook(slip: PaydayLine) {
  const dispatch = useAppDispatch();
  const [isFirst, setIsFirst] = useState(false);
  const unopened = !useIsParent() && isUnopened(slip);
  const { paydayId } = slip;
  useEffect(() => {
    if (unopened) {
      setIsFirst(true);
      dispatch(send('openPaySlip', { paydayId }));
    }
  }, [unopened, paydayId, dispatch]);
  return isFirst;
}

export function SlipTotal({ slip }: { slip: PaydayLine }) {
  const { t } = useTranslation();
  const { utcOffsets } = useFamily();
  const name = useChild(slip.childId).data?.displayName;
  const week = formatWeekRange(slip.paydayId);
  const celebrating = useFirstLook(slip);
  const status =
    slip.paidAt === null ? (
      <Tag tone="amber" icon="clock-outline" label={t('payday.slip.unpaid')} />
    ) : (
      <Tag
        tone="emerald"
        icon="check"
        label={t('payday.slip.paidOn', {
          day: localDay(utcOffsets, slip.paidAt),
        })}
      />
    );
  return (
    <Stack>
      <HeroBalance
        label={name ? t('payday.slip.whose', { name, week }) : week}
        cents={slip.totalCents}
        action={status}
      >
        {celebrating && <Text variant="heading">{t('payday.slip.cheer')}</Text>}
      </HeroBalance>
      {celebrating && <Celebration />}
    </Stack>
  );
}
