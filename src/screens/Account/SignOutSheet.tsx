import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useCall } from '../../hooks/useCall';
import { useOnline } from '../../hooks/useOnline';
import { useParents } from '../../hooks/useParents';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch } from '../../hooks/useStore';
import { signOut } from '../../store/signIn';

/** Signing out works offline too. The device then stays on the family's list until it is removed. */
export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { deviceId } = useSession();
  const online = useOnline();
  const revoke = useCall('revokeDevice');
  const phoneLost = Boolean(useParents().data?.me.phoneLostAt);

  async function leave() {
    if (online) {
      await revoke.run({ deviceId });
    }
    await dispatch(signOut());
  }

  return (
    <ConfirmSheet
      visible
      danger={phoneLost}
      title={t('account.signOut.question')}
      text={t(`account.signOut.${phoneLost ? 'whileLost' : 'text'}`)}
      confirmLabel={t('account.signOut.label')}
      busy={revoke.busy}
      onConfirm={leave}
      onClose={onClose}
    />
  );
}
