import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useAppDispatch } from '../../hooks/useStore';
import { openNoticeSettings } from '../../store/notices';
import { useDismissal } from './useDismissal';
import { useNoticePermission } from './useNoticePermission';

/** A `lasting` one cannot be put away: Settings must always say why no notice arrives. */
export function NoticesOffBanner({ lasting }: { lasting?: boolean }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { denied } = useNoticePermission();
  const { dismissed, dismiss } = useDismissal('noticesOff');
  if (!denied || (dismissed && !lasting)) {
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
      onDismiss={lasting ? undefined : dismiss}
    />
  );
}
