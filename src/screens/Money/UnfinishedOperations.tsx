import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Text } from '../../components/Text';
import { useCall } from '../../hooks/useCall';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { operationEnded, type Operation } from '../../store/operations';
import type { OperationName } from '../../store/send';

function Unfinished({ name, input, summary }: Operation) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const online = useOnline();
  const lookUp = useCall('lookUpOperation');
  // What the device saved is sent as it is. The server checks it like any other call.
  const resend = useCall(name as OperationName);
  const [neverLanded, setNeverLanded] = useState(false);

  const forget = () => dispatch(operationEnded(input.operationId));
  function confirm() {
    toast.show(t('money.unfinished.done', { summary }));
    forget();
  }

  const findOut = useEffectEvent(async () => {
    const outcome = await lookUp.run({ id: input.operationId });
    if (outcome.ok && outcome.result.done) {
      confirm();
    } else {
      setNeverLanded(outcome.ok);
    }
  });
  useEffect(() => {
    if (online && !neverLanded) {
      findOut();
    }
  }, [online, neverLanded]);

  async function sendAgain() {
    const outcome = await resend.run(input as never);
    if (outcome.ok) {
      confirm();
    } else {
      // Without an answer it may have landed this time, so it is looked up afresh.
      setNeverLanded(outcome.refused);
    }
  }

  return (
    <ConfirmSheet
      visible={neverLanded}
      title={t('money.unfinished.title')}
      text={t('money.unfinished.text')}
      confirmLabel={t('money.unfinished.send')}
      cancelLabel={t('money.unfinished.drop')}
      busy={resend.busy}
      error={resend.error}
      disabledReason={online ? undefined : t('common.offline.moneyDisabled')}
      onConfirm={sendAgain}
      onClose={forget}
    >
      <Text variant="strong">{summary}</Text>
    </ConfirmSheet>
  );
}

/** Settles, one at a time, the money calls that an earlier launch never heard the end of. */
export function UnfinishedOperations() {
  const operation = useAppSelector(state =>
    state.operations.find(({ orphaned }) => orphaned),
  );
  return (
    operation && <Unfinished key={operation.input.operationId} {...operation} />
  );
}
