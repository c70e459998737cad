import { captureException, init } from '@sentry/react-native';
import { withoutPersonalData } from './withoutPersonalData';

/** Without a DSN nothing is sent. Reports are sent in the background, and never hold up the app. */
export function startCrashReports(dsn: string | undefined) {
  init({
    dsn,
    enabled: Boolean(dsn),
    sendDefaultPii: false,
    // Breadcrumbs quote the labels of tapped controls, which hold children's names.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableCaptureFailedRequests: false,
    beforeSend: withoutPersonalData,
  });
}

export function reportCrash(error: unknown) {
  captureException(error);
}
