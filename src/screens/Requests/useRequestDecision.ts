import { useTranslation } from 'react-i18next';
import { Requests, type Request } from '../../../domain/records/requests';
import { useMoneyCall } from '../../hooks/useCall';
import { useToast } from '../../hooks/useToast';
import { describeCause } from '../../i18n/describeCause';
import { expectChange } from '../../store/expectChange';
import { requestTitle } from './looks';

export function useRequestDecision(
  request: Request,
  onDecide: (decided: Request) => void,
) {
  const { t } = useTranslation();
  const toast = useToast();
  const { run, ...status } = useMoneyCall('approveRequest');

  async function decide(decision: 'approve' | 'reject', reason = '') {
    const change = {
      status: decision === 'approve' ? 'approved' : 'rejected',
    } as const;
    onDecide({ ...request, ...change });
    const outcome = await run(
      { requestId: request.id, decision, reason },
      {
        summary: t(`spend.decide.summary.${decision}`, {
          title: requestTitle(request),
          amountCents: request.amountCents,
        }),
        expect: [expectChange(Requests, request, change)],
      },
    );
    // When somebody else decided first, the row leaves the list and cannot show why.
    if (!outcome.ok && outcome.cause.code.startsWith('requestAlready')) {
      toast.show(describeCause(outcome.cause));
    }
  }

  return { ...status, decide };
}
