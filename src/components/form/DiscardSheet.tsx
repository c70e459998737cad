import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';

export function DiscardSheet(props: { onConfirm(): void; onClose(): void }) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      {...props}
      visible
      danger
      title={t('common.discard.title')}
      text={t('common.discard.text')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
    />
  );
}
