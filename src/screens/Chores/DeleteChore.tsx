import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chore } from '../../../domain/records/chores';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { useCall } from '../../hooks/useCall';
import { useOfflineReason } from './useOfflineReason';

interface Props {
  chore: Chore;
  onDeleted(): void;
}

export function DeleteChore({ chore: { id, title }, onDeleted }: Props) {
  const { t } = useTranslation();
  const { run, busy, error } = useCall('deleteChore');
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="red"
        label={t('chores.delete.open')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        danger
        visible={asking}
        title={t('chores.delete.title', { title })}
        text={t('chores.delete.text')}
        confirmLabel={t('chores.delete.confirm')}
        busy={busy}
        error={error}
        disabledReason={useOfflineReason()}
        onClose={() => setAsking(false)}
        onConfirm={async () => {
          if ((await run({ choreId: id })).ok) {
            setAsking(false);
            onDeleted();
          }
        }}
      />
    </>
  );
}
