import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Request } from '../../../domain/records/requests';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Row } from '../../components/Row';
import { RowContent } from '../../components/RowContent';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAreas } from '../../hooks/useBalances';
import { useChildName } from '../../hooks/useFamily';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { useOnline } from '../../hooks/useOnline';
import { describeCause } from '../../i18n/describeCause';
import { TOUCH_TARGET } from '../../theme/scales';
import { KIND_LOOKS, requestTitle } from './looks';
import { RejectRequestSheet } from './RejectRequestSheet';
import { useRequestDecision } from './useRequestDecision';

interface Props {
  request: Request;
  onDecide(decided: Request): void;
}

/** What a yes would do to the child's money, or why it can't be given. */
function useConsequence({ childId, fromArea, toArea, amountCents }: Request) {
  const { t } = useTranslation();
  const areas = useAreas(childId).data;
  if (!fromArea) {
    return { text: t('spend.decide.sale', { area: toArea }) };
  }
  if (!areas) {
    return { text: t('spend.decide.from', { area: fromArea }) };
  }
  const params = { area: fromArea, balanceCents: areas[fromArea].balanceCents };
  return {
    text: t('spend.decide.fromBalance', params),
    obstacle:
      params.balanceCents < amountCents &&
      describeCause({ code: 'insufficientArea', params }),
  };
}

export function RequestToDecide({ request, onDecide }: Props) {
  const { t } = useTranslation();
  const { childId, kind, amountCents, status, payload } = request;
  const name = useChildName(childId);
  const when = useFormatInstant()(request.createdAt);
  const online = useOnline();
  const consequence = useConsequence(request);
  const { decide, checking, error } = useRequestDecision(request, onDecide);
  const [rejecting, setRejecting] = useState(false);
  const title = requestTitle(request);
  const obstacle =
    status === 'pending' &&
    (online ? consequence.obstacle : t('common.offline.moneyDisabled'));
  return (
    <Card accessibilityLabel={`${name}: ${title}`}>
      <RowContent
        dense
        {...KIND_LOOKS[kind]}
        title={title}
        description={t('spend.decide.asked', { name, when })}
      />
      <Text variant="small" muted tone={obstacle ? 'amber' : undefined}>
        {obstacle || consequence.text}
      </Text>
      {status === 'pending' ? (
        <Row gap="sm" wrap>
          <Button
            compact
            variant="secondary"
            tone="red"
            label={t('spend.decide.reject')}
            disabled={!online}
            onPress={() => setRejecting(true)}
          />
          <Button
            compact
            grow
            tone="emerald"
            label={t(
              `spend.decide.${payload.sellAll ? 'approveAbout' : 'approve'}`,
              { amountCents },
            )}
            disabled={Boolean(obstacle)}
            onPress={() => decide('approve')}
          />
        </Row>
      ) : (
        <Row role="status" justify="center" style={styles.decided}>
          {status === 'rejected' ? (
            <Tag icon="close" tone="red" label={t('spend.decide.rejected')} />
          ) : (
            <Tag
              icon="check"
              tone="emerald"
              label={t('spend.decide.approved', { amountCents })}
            />
          )}
        </Row>
      )}
      {checking && <Banner icon="sync" text={t('common.checking')} />}
      <ErrorBanner text={status === 'pending' ? error : undefined} />
      <RejectRequestSheet
        visible={rejecting}
        name={name}
        onClose={() => setRejecting(false)}
        onReject={reason => decide('reject', reason)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  decided: { minHeight: TOUCH_TARGET },
});
