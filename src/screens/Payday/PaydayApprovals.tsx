import { useNavigation } from '@react-navigation/native';
import { unionBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { addDays } from '../../../domain/days';
import { paydaysCancelledBefore } from '../../../domain/queries/payday';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { useFamily } from '../../hooks/useFamily';
import { useHeldRows } from '../../hooks/useHeldRows';
import { useLive } from '../../hooks/useLive';
import { PaydayCard } from './PaydayCard';
import { useOpenPaydays } from './useOpenPaydays';

/** It shows no total, which would read every approved chore at each visit. */
function NextPayday() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const friday = useFamily().nextBuild;
  return (
    <Card variant="list">
      <ListRow
        icon="calendar-clock"
        title={t('payday.next.title', { friday })}
        description={t('payday.next.hint', { thursday: addDays(friday, -1) })}
        onPress={() =>
          navigation.navigate('PaydayPreview', { paydayId: friday })
        }
      />
    </Card>
  );
}

/** Each payday that is not yet paid, with its button, and then the way to the next one's estimate. */
export function PaydayApprovals() {
  const { t } = useTranslation();
  const open = useOpenPaydays();
  const cancelled = useLive(paydaysCancelledBefore(useFamily().nextBuild));
  const { rows, hold } = useHeldRows(
    unionBy(open.data ?? [], cancelled.data ?? [], ({ id }) => id),
  );
  return (
    <Section title={t('payday.title')}>
      <Loaded live={open} rows={1}>
        {() =>
          rows.map(payday => (
            <PaydayCard key={payday.id} payday={payday} onApprove={hold} />
          ))
        }
      </Loaded>
      <NextPayday />
    </Section>
  );
}
