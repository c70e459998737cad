import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Day } from '../../../domain/days';
import {
  PAY_SLIPS_A_PAGE,
  paySlipsBefore,
} from '../../../domain/queries/payday';
import type { PaydayLine } from '../../../domain/records/payday';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useChildName, useFamily } from '../../hooks/useFamily';
import { useLive } from '../../hooks/useLive';
import { useSession } from '../../hooks/useSession';
import { formatDayWithYear } from '../../i18n/dates';
import type { ScreenProps } from '../../navigation/types';

function SlipLink({ slip }: { slip: PaydayLine }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { childId, paydayId } = slip;
  const isPaid = slip.paidAt !== null;
  return (
    <ListRow
      icon={isPaid ? 'receipt-text-check' : 'receipt-text-clock'}
      tone={isPaid ? 'emerald' : 'amber'}
      title={formatDayWithYear(paydayId)}
      description={
        isPaid
          ? t('payday.slips.paid', { count: slip.chores.length })
          : t('payday.slip.unpaid')
      }
      trailing={<Amount cents={slip.totalCents} signed={isPaid} />}
      onPress={() => navigation.navigate('PaySlip', { childId, paydayId })}
    />
  );
}

function Page({ slips }: { slips: PaydayLine[] }) {
  const last = slips[PAY_SLIPS_A_PAGE - 1];
  return (
    <>
      <Card variant="list">
        {slips.map(slip => (
          <SlipLink key={slip.id} slip={slip} />
        ))}
      </Card>
      {last && <Older childId={last.childId} before={last.paydayId} />}
    </>
  );
}

function Older({ childId, before }: { childId: string; before: Day }) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(false);
  const live = useLive(wanted ? paySlipsBefore(childId, before) : null);
  return wanted ? (
    <Loaded live={live}>
      {slips => slips.length > 0 && <Page slips={slips} />}
    </Loaded>
  ) : (
    <Button
      variant="secondary"
      label={t('payday.slips.older')}
      onPress={() => setWanted(true)}
    />
  );
}

export default function PaySlipsScreen({ route }: ScreenProps<'PaySlips'>) {
  const { t } = useTranslation();
  const { childId } = route.params;
  const { role } = useSession();
  const name = useChildName(childId);
  const friday = useFamily().nextBuild;
  return (
    <Screen title={t(`payday.slips.title.${role}`, { name })}>
      <Loaded live={useLive(paySlipsBefore(childId, friday))}>
        {slips =>
          slips.length > 0 ? (
            <Page slips={slips} />
          ) : (
            <EmptyState
              icon="receipt-text"
              title={t('payday.slips.emptyTitle')}
              hint={t('payday.slips.emptyHint', { friday })}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
