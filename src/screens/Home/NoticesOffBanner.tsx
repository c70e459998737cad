import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppDispatch } from '../../hooks/useStore';
import { openNoticeSettings } from '../../store/notices';
import { useDismissal } from './useDismissal';
import { useNoticePermission } from './useNoticePermission';

export function NoticesOffBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { denied } = useNoticePermission();
  const { dismissed, dismiss } = useDismissal('noticesOff');
  if (!denied || dismissed) {
    return null;
  }
  return (
    <Banner
      icon="bell-off-outline"
      title={t('notices.off.title')}
      text={t('notices.off.text')}
      action={{
        label: t('notices.off.turnOn'),
        onPress: () => dispatch(openNoticeSettings()),
      }}
      onDismiss={dismiss}
    />
  );
}
