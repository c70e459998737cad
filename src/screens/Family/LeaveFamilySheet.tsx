import { useTranslation } from 'react-i18next';
import { ConfirmCall } from '../../components/ConfirmCall';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../store/signIn';

/** What deleting the account means for a co-parent. */
export function LeaveFamilySheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmCall
      danger
      name="leaveFamily"
      input={{}}
      title={t('family.leave.question')}
      text={t('family.leave.text')}
      confirmLabel={t('family.leave.confirm')}
      onDone={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
}
