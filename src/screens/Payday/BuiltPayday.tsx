import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { linesOfPayday } from '../../../domain/queries/payday';
import type { Payday } from '../../../domain/records/payday';
import { HeroBalance } from '../../components/HeroBalance';
import { Loaded } from '../../components/Loaded';
import { Stack } from '../../components/Stack';
import { useLive } from '../../hooks/useLive';
import { ChildPayCard } from './ChildPayCard';
import { LateEarnings } from './LateEarnings';
import { PaydayAction } from './PaydayAction';
import { PaydayStanding } from './PaydayStanding';
import { StopPayday } from './StopPayday';

export function BuiltPayday({ payday }: { payday: Payday }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: paydayId, status } = payday;
  return (
    <>
      <Stack>
        <HeroBalance
          label={t('payday.named', { friday: payday.weekEnding })}
          cents={payday.totalCents}
        />
        <PaydayStanding payday={payday} />
        <PaydayAction payday={payday} />
        {status === 'pending' && <LateEarnings payday={payday} />}
      </Stack>
      <Loaded live={useLive(linesOfPayday(paydayId))}>
        {lines => (
          <Stack>
            {payday.shares
              .flatMap(share =>
                lines.filter(line => line.childId === share.childId),
              )
              .map(line => (
                <ChildPayCard
                  key={line.id}
                  line={line}
                  onOpenSlip={() =>
                    navigation.navigate('PaySlip', {
                      childId: line.childId,
                      paydayId,
                    })
                  }
                />
              ))}
          </Stack>
        )}
      </Loaded>
      {status !== 'paid' && status !== 'cancelled' && (
        <StopPayday payday={payday} />
      )}
    </>
  );
}
