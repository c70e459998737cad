import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { MoneyButton } from '../../components/MoneyButton';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { useSession } from '../../hooks/useSession';

interface Props extends Omit<SheetProps, 'visible' | 'footer'> {
  send: ComponentProps<typeof MoneyButton>;
  sent: boolean;
}

/** A sheet that sends a request, and then says what happens next. */
export function RequestSheet({ send, sent, children, ...sheet }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useSession();

  const onward = (
    <>
      {role === 'child' && (
        <Button
          variant="quiet"
          label={t('spend.sent.follow')}
          onPress={() => {
            sheet.onClose();
            navigation.navigate('MyRequests', undefined, { pop: true });
          }}
        />
      )}
      <Button label={t('common.done')} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet
      visible
      {...sheet}
      footer={sent ? onward : <MoneyButton {...send} />}
    >
      {sent ? (
        <EmptyState
          announced
          icon="send-check"
          tone="emerald"
          title={t(`spend.sent.${role}.title`)}
          hint={t(`spend.sent.${role}.hint`)}
        />
      ) : (
        children
      )}
    </Sheet>
  );
}
