import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmCall } from '../../components/ConfirmCall';
import { useChild } from '../../hooks/useFamily';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../navigation/types';
import { LeavingChecklist } from './LeavingChecklist';

export default function DeleteChildScreen({
  route,
  navigation,
}: ScreenProps<'DeleteChild'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const { childId } = route.params;
  const child = useChild(childId).data;
  const name = child?.displayName ?? '';
  // The screens beneath are the child's too, and the other parent may be the one who deleted.
  useEffect(() => {
    if (child === null) {
      navigation.popToTop();
    }
  }, [child, navigation]);
  return (
    <LeavingChecklist
      title={t('household.deleteChild.title', { name })}
      intro={t('household.deleteChild.intro', { name })}
      parts={[{ title: t('household.deleteChild.first'), childId }]}
      renderConfirm={onClose => (
        <ConfirmCall
          danger
          name="deleteChild"
          input={{ childId }}
          title={t('household.deleteChild.question', { name })}
          text={t('household.deleteChild.text', { name })}
          confirmLabel={t('household.leaving.confirm')}
          onDone={() => toast.show(t('household.deleteChild.done', { name }))}
          onClose={onClose}
        />
      )}
    />
  );
}
