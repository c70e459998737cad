import { useTranslation } from 'react-i18next';
import { openRequestsOf } from '../../../domain/queries/requests';
import type { Request } from '../../../domain/records/requests';
import { Section } from '../../components/Section';
import { useHeldRows } from '../../hooks/useHeldRows';
import { useLive } from '../../hooks/useLive';
import { useIsParent } from '../../hooks/useSession';
import { RequestCard } from './RequestCard';

interface Props {
  childId: string;
  only?(request: Request): boolean;
}

/** A child's requests that wait for a parent or a provider. With none, it shows nothing. */
export function OpenRequests({ childId, only = () => true }: Props) {
  const { t } = useTranslation();
  const isParent = useIsParent();
  const open = useLive(openRequestsOf(childId)).data ?? [];
  const { rows, hold } = useHeldRows<Request>(open.filter(only));
  return (
    rows.length > 0 && (
      <Section title={t('spend.mine.open')}>
        {rows.map(request => (
          <RequestCard
            key={request.id}
            request={request}
            onWithdraw={isParent ? undefined : hold}
          />
        ))}
      </Section>
    )
  );
}
