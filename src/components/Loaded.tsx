import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '../hooks/useLive';
import { useAppSelector } from '../hooks/useStore';
import { selectConnection } from '../store/connection';
import { Banner } from './Banner';
import { Loading } from './Loading';

interface Props<Data> {
  live: Live<Data>;
  /** How many rows to outline while it loads. */
  rows?: number;
  children?(data: Data): ReactNode;
}

/** Shows live data, or why there is none yet: it is loading, it failed, or the device is offline. */
export function Loaded<Data>({ live, rows, children }: Props<Data>) {
  const { t } = useTranslation();
  const stranded = useAppSelector(
    state => live.data === undefined && selectConnection(state) === 'offline',
  );
  if (live.failed) {
    return (
      <Banner
        variant="error"
        title={t('common.loadFailed.title')}
        text={t('common.loadFailed.hint')}
        action={{ label: t('common.retry'), onPress: live.retry }}
      />
    );
  }
  if (stranded) {
    return (
      <Banner icon="cloud-off-outline" text={t('common.offline.noCache')} />
    );
  }
  return live.data === undefined ? (
    <Loading rows={rows} />
  ) : (
    children?.(live.data)
  );
}
