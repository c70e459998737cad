import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_REQUEST_REASON } from '../../../domain/calls/requests';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Field } from '../../components/form/Field';
import { Input } from '../../components/Input';

interface Props {
  visible: boolean;
  /** The child who asked. */
  name: string;
  onClose(): void;
  onReject(reason: string): void;
}

/** It keeps the reason while closed, so a rejection that fails can be sent again as it was. */
export function RejectRequestSheet({ name, onReject, ...sheet }: Props) {
  const { t } = useTranslation();
  const [reason, setReason] = useState('');
  const label = t('spend.decide.reason');
  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t('spend.decide.rejectTitle')}
      text={t('spend.decide.rejectText', { name })}
      confirmLabel={t('spend.decide.rejectConfirm')}
      onConfirm={() => {
        sheet.onClose();
        onReject(reason);
      }}
    >
      <Field label={label}>
        <Input
          label={label}
          icon="message-text-outline"
          maxLength={MAX_REQUEST_REASON}
          value={reason}
          onChangeText={setReason}
        />
      </Field>
    </ConfirmSheet>
  );
}
