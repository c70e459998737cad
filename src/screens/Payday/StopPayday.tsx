import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { declineReasonField } from '../../../domain/calls/payday';
import { isComing, paydaySeen } from '../../../domain/payday/state';
import type { Payday } from '../../../domain/records/payday';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { useCall } from '../../hooks/useCall';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useSchemaForm } from '../../hooks/useSchemaForm';

const holdForm = z.object({ reason: declineReasonField });

type Way = 'hold' | 'cancel';

/** The two ways to stop a payday that is not yet paid. */
export function StopPayday({ payday }: { payday: Payday }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<Way>();
  const offline = useOfflineReason();
  const decline = useCall('declinePayday');
  const cancel = useCall('cancelPayday');
  const form = useSchemaForm(holdForm, { reason: '' });
  const close = () => setAsking(undefined);

  const rowFor = (way: Way) => ({
    title: t(`payday.${way}.title`),
    description: t(`payday.${way}.hint`),
    onPress: () => setAsking(way),
  });
  const sheetFor = (way: Way) => ({
    visible: asking === way,
    title: t(`payday.${way}.question`),
    text: t(`payday.${way}.text`),
    confirmLabel: t(`payday.${way}.confirm`, { totalCents: payday.totalCents }),
    cancelLabel: t('payday.keep'),
    disabledReason: offline,
    onClose: close,
  });

  return (
    <>
      <Card variant="list">
        {isComing(payday) && (
          <ListRow icon="pause-circle" tone="amber" {...rowFor('hold')} />
        )}
        <ListRow icon="close-circle" tone="red" {...rowFor('cancel')} />
      </Card>
      <ConfirmSheet
        {...sheetFor('hold')}
        busy={decline.busy}
        error={form.error}
        onConfirm={form.submit(
          ({ reason }) => decline.run({ ...paydaySeen(payday), reason }),
          close,
        )}
      >
        <TextField
          control={form.control}
          name="reason"
          icon="message-text-outline"
          label={t('payday.hold.reason')}
        />
      </ConfirmSheet>
      <ConfirmSheet
        {...sheetFor('cancel')}
        danger
        busy={cancel.busy}
        error={cancel.error}
        onConfirm={() => cancel.run(paydaySeen(payday))}
      />
    </>
  );
}
