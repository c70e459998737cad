import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/phone';
import type { Parent } from '../../../domain/records/family';
import { ConfirmCall } from '../../components/ConfirmCall';
import { SwitchRow } from '../../components/SwitchRow';

interface Props {
  parent: Parent;
  onClose(): void;
}

export function FoundPhoneSheet({ parent, onClose }: Props) {
  const { t } = useTranslation();
  const [unfreezeCards, setUnfreezeCards] = useState(true);
  return (
    <ConfirmCall
      name="undoLostPhone"
      input={{ parentId: parent.id, unfreezeCards }}
      title={t('account.lost.found.question', { name: parent.displayName })}
      text={t('account.lost.found.text', { phone: formatPhone(parent.phone) })}
      confirmLabel={t('account.lost.found.confirm')}
      onClose={onClose}
    >
      {parent.frozenWithPhone.length > 0 && (
        <SwitchRow
          icon="snowflake-melt"
          tone="cyan"
          title={t('account.lost.found.unfreeze')}
          value={unfreezeCards}
          onChange={setUnfreezeCards}
        />
      )}
    </ConfirmCall>
  );
}
