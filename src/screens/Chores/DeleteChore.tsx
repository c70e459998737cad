import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Chore } from '../../../domain/records/chores';
import { ConfirmCall } from '../../components/ConfirmCall';
import { IconButton } from '../../components/IconButton';

interface Props {
  chore: Chore;
  onDeleted(): void;
}

export function DeleteChore({ chore: { id, title }, onDeleted }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <IconButton
        icon="trash-can-outline"
        tone="red"
        label={t('chores.delete.open')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmCall
          danger
          name="deleteChore"
          input={{ choreId: id }}
          title={t('chores.delete.title', { title })}
          text={t('chores.delete.text')}
          confirmLabel={t('chores.delete.confirm')}
          onClose={() => setAsking(false)}
          onDone={onDeleted}
        />
      )}
    </>
  );
}
