import { useTranslation } from 'react-i18next';
import { HeaderButton } from '../../components/HeaderButton';
import { useOnline } from '../../hooks/useOnline';
import { useAppDispatch } from '../../hooks/useStore';
import { useToast } from '../../hooks/useToast';
import { signOut } from '../../store/signIn';

/** Returns to the PIN pad. Offline no PIN could be checked, so the child stays signed in. */
export function SwitchChildButton() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const online = useOnline();
  return (
    <HeaderButton
      tone={online ? 'primary' : 'neutral'}
      icon="account-switch"
      label={t('signIn.switch.label')}
      onPress={() =>
        online ? dispatch(signOut()) : toast.show(t('signIn.switch.offline'))
      }
    />
  );
}
