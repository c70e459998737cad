import { useTranslation } from 'react-i18next';
import { Requests, type Request } from '../../../domain/records/requests';
import { Amount } from '../../components/Amount';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { RowContent } from '../../components/RowContent';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useCall } from '../../hooks/useCall';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useToast } from '../../hooks/useToast';
import { describeCause } from '../../i18n/describeCause';
import { expectChange } from '../../store/expectChange';
import { KIND_LOOKS, requestTitle } from './looks';
import { progressStory, progressTag } from './progress';

interface Props {
  request: Request;
  /** Given where the child may take a waiting request back. */
  onWithdraw?(withdrawn: Request): void;
}

const WITHDRAWN = { status: 'withdrawn' } as const;

function WithdrawButton({ request, onWithdraw }: Required<Props>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { run } = useCall('withdrawRequest');
  async function withdraw() {
    onWithdraw({ ...request, ...WITHDRAWN });
    const outcome = await run(
      { requestId: request.id },
      { expect: [expectChange(Requests, request, WITHDRAWN)] },
    );
    if (!outcome.ok) {
      toast.show(describeCause(outcome.cause));
    }
  }
  return (
    <Button
      compact
      variant="quiet"
      label={t('spend.mine.withdraw')}
      disabled={request.status !== 'pending'}
      disabledReason={useOfflineReason()}
      onPress={withdraw}
    />
  );
}

/** One request, and how far it has come. */
export function RequestCard({ request, onWithdraw }: Props) {
  const formatInstant = useFormatInstant();
  const { kind, status, amountCents, filledCents, createdAt } = request;
  const title = requestTitle(request);
  const story = progressStory(request, formatInstant);
  return (
    <Card accessibilityLabel={title}>
      <RowContent
        dense
        {...KIND_LOOKS[kind]}
        title={title}
        description={formatInstant(createdAt)}
        trailing={
          <Amount
            cents={filledCents ?? amountCents}
            voided={['rejected', 'failed', 'withdrawn'].includes(status)}
          />
        }
      />
      <Row wrap gap="xs" justify="space-between">
        <Tag {...progressTag(request)} />
        {onWithdraw && status !== 'approved' && (
          <WithdrawButton request={request} onWithdraw={onWithdraw} />
        )}
      </Row>
      {story ? (
        <Text variant="small" muted>
          {story}
        </Text>
      ) : null}
    </Card>
  );
}
