import { useTranslation } from 'react-i18next';
import { paySlip } from '../../../domain/queries/payday';
import { EmptyState } from '../../components/EmptyState';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useLive } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/types';
import { SlipDetails } from './SlipDetails';
import { SlipTotal } from './SlipTotal';

export default function PaySlipScreen({ route }: ScreenProps<'PaySlip'>) {
  const { t } = useTranslation();
  const { childId, paydayId } = route.params;
  return (
    <Screen title={t('payday.slip.title')}>
      <Loaded live={useLive(paySlip(childId, paydayId))}>
        {([slip]) =>
          slip ? (
            <>
              <SlipTotal key={slip.id} slip={slip} />
              <SlipDetails slip={slip} />
            </>
          ) : (
            <EmptyState
              icon="receipt-text-remove"
              title={t('payday.slip.goneTitle')}
              hint={t('payday.slip.goneHint')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
