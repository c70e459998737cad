import { useTranslation } from 'react-i18next';
import { weekEndingOf } from '../../../domain/days';
import { Paydays } from '../../../domain/records/payday';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useClock';
import { useRecord } from '../../hooks/useLive';
import type { ScreenProps } from '../../navigation/types';
import { BuiltPayday } from './BuiltPayday';
import { EstimatedPayday } from './EstimatedPayday';

export default function PaydayPreviewScreen({
  route,
}: ScreenProps<'PaydayPreview'>) {
  const { t } = useTranslation();
  const thisFriday = weekEndingOf(useToday());
  const live = useRecord(Paydays, route.params.paydayId ?? thisFriday);
  return (
    <Screen title={t('payday.title')}>
      <Loaded live={live}>
        {payday =>
          payday ? <BuiltPayday payday={payday} /> : <EstimatedPayday />
        }
      </Loaded>
    </Screen>
  );
}
