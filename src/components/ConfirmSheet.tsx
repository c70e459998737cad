import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Omit<SheetProps, 'footer'> {
  /** What will happen, and whether it can be undone. */
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  danger?: boolean;
  busy?: boolean;
  disabledReason?: string;
  error?: string;
}

export function ConfirmSheet({
  text,
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  disabledReason,
  error,
  children,
  ...sheet
}: Props) {
  const { t } = useTranslation();
  const buttons = (
    <>
      <Button
        variant={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={onConfirm}
        busy={busy}
        disabledReason={disabledReason}
      />
      <Button
        variant="quiet"
        label={cancelLabel ?? t('common.cancel')}
        onPress={sheet.onClose}
      />
    </>
  );
  return (
    <Sheet {...sheet} footer={buttons}>
      <Text muted>{text}</Text>
      {children}
      <ErrorBanner text={error} />
    </Sheet>
  );
}
