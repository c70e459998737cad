import { useTranslation } from 'react-i18next';
import { pendingRequests } from '../../../domain/queries/requests';
import { Loaded } from '../../components/Loaded';
import { Section } from '../../components/Section';
import { useHeldRows } from '../../hooks/useHeldRows';
import { useLive } from '../../hooks/useLive';
import { RequestToDecide } from './RequestToDecide';

/** Every child's waiting requests, for a parent. With none, it shows nothing. */
export function RequestApprovals() {
  const { t } = useTranslation();
  const live = useLive(pendingRequests());
  const { rows, hold } = useHeldRows(live.data ?? []);
  return (
    <Loaded live={live} rows={1}>
      {() =>
        rows.length > 0 && (
          <Section title={t('spend.decide.title')}>
            {rows.map(request => (
              <RequestToDecide
                key={request.id}
                request={request}
                onDecide={hold}
              />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}
