import { useTranslation } from 'react-i18next';
import { useFormatInstant } from '../hooks/useFormatInstant';
import { useAppSelector } from '../hooks/useStore';
import { selectConnection } from '../store/connection';
import { selectAsOf } from '../store/live';
import { Banner } from './Banner';

/** Says how old the figures are, for as long as they come from the cache. */
export function OfflineBanner() {
  const { t } = useTranslation();
  const formatInstant = useFormatInstant();
  const connection = useAppSelector(selectConnection);
  const asOf = useAppSelector(state =>
    connection === 'online' ? null : selectAsOf(state),
  );
  if (asOf === null) {
    return null;
  }
  const when = formatInstant(asOf);
  return connection === 'offline' ? (
    <Banner
      strip
      variant="warn"
      icon="cloud-off-outline"
      text={t('common.offline.asOf', { when })}
    />
  ) : (
    <Banner strip icon="sync" text={t('common.offline.updating', { when })} />
  );
}
