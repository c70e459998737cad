import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openRequestsOf } from '../../../domain/queries/requests';
import { IconButton } from '../../components/IconButton';
import { useLive } from '../../hooks/useLive';
import { useSession } from '../../hooks/useSession';

/** For a child's header. Its badge counts what is still open. */
export function MyRequestsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="clipboard-text-clock-outline"
      label={t('spend.mine.title')}
      badge={useLive(openRequestsOf(useSession().userId)).data?.length}
      onPress={() =>
        navigation.navigate('MyRequests', undefined, { pop: true })
      }
    />
  );
}
