import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Live } from '../hooks/useLive';
import { useAppSelector } from '../hooks/useStore';
import { selectConnection } from '../store/connection';
import { Banner } from './Banner';
import { Loading } from './Loading';
import { useLoadProblem } from './LoadProblems';
import { UnderHeading } from './Section';
import { Text } from './Text';

interface Props<Data> {
  live: Live<Data>;
  /** How many rows to outline while it loads. */
  rows?: number;
  /** Why it failed, where that is known. */
  reason?: string;
  children?(data: Data): ReactNode;
}

/** Shows live data, or why there is none yet: it is loading, it failed, or the device is offline. */
export function Loaded<Data>({ live, rows, reason, children }: Props<Data>) {
  const { t } = useTranslation();
  const stranded = useAppSelector(
    state => live.data === undefined && selectConnection(state) === 'offline',
  );
  const underHeading = use(UnderHeading);
  const problem = useLoadProblem(live.failed || stranded, live.retry);
  if (problem.alreadyTold) {
    return underHeading ? (
      <Text variant="small" muted>
        {t('common.loadFailed.brief')}
      </Text>
    ) : null;
  }
  if (live.failed) {
    return (
      <Banner
        variant="error"
        title={t('common.loadFailed.title')}
        text={reason ?? t('common.loadFailed.hint')}
        action={{
          variant: 'quiet',
          flush: true,
          icon: 'refresh',
          label: t('common.retry'),
          onPress: problem.retryAll,
        }}
      />
    );
  }
  if (stranded) {
    return (
      <Banner icon="cloud-sync-outline" text={t('common.offline.noCache')} />
    );
  }
  return live.data === undefined ? (
    <Loading rows={rows} />
  ) : (
    children?.(live.data)
  );
}
