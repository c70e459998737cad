import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOnline } from '../../hooks/useOnline';
import type { Feed } from './useFeed';

export function FeedEnd({ feed }: { feed: Feed }) {
  const { t } = useTranslation();
  const online = useOnline();
  return feed.hasOlder ? (
    <Stack gap="sm">
      {feed.olderFailed && <ErrorBanner text={t('activity.older.failed')} />}
      <Button
        variant="quiet"
        label={t('activity.older.show')}
        busy={feed.loadingOlder}
        disabledReason={online ? undefined : t('activity.older.offline')}
        onPress={feed.showOlder}
      />
    </Stack>
  ) : (
    <Text variant="caption" muted align="center">
      {t('activity.older.none')}
    </Text>
  );
}
