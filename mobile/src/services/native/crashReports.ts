import * as Sentry from '@sentry/react-native';
import { omit } from 'es-toolkit';
import type { CrashReports } from '../crashReports';

const NAVIGATION_CATEGORY = 'rafters.navigation';
const FAILED_CALL_CATEGORY = 'rafters.failed_call';

/** The SDK's own breadcrumbs hold console output and full URLs. */
function isOwnBreadcrumb({ category }: Sentry.Breadcrumb): boolean {
  return category === NAVIGATION_CATEGORY || category === FAILED_CALL_CATEGORY;
}

/** Keeps each exception's type and stack trace. Its message can quote the data that caused it, so it is removed. */
function removeContent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  return {
    ...omit(event, ['message', 'logentry', 'extra', 'request', 'user']),
    breadcrumbs: event.breadcrumbs?.filter(isOwnBreadcrumb),
    exception: { values: event.exception?.values?.map(exception => omit(exception, ['value'])) },
  };
}

/** Without `dsn`, the SDK is not started and nothing is sent. */
export function startCrashReports(dsn: string | undefined): CrashReports {
  if (dsn) {
    Sentry.init({
      dsn,
      beforeBreadcrumb: breadcrumb => (isOwnBreadcrumb(breadcrumb) ? breadcrumb : null),
      beforeSend: removeContent,
      // Native crashes bypass both callbacks, so the native SDKs must not record URLs or tapped labels.
      enableAutoBreadcrumbTracking: false,
      enableNetworkBreadcrumbs: false,
      enableUserInteractionBreadcrumbs: false,
    });
  }

  return {
    recordNavigation: screenName =>
      Sentry.addBreadcrumb({ category: NAVIGATION_CATEGORY, message: screenName }),
    recordFailedCall: ({ route, status, code }) =>
      Sentry.addBreadcrumb({
        category: FAILED_CALL_CATEGORY,
        level: 'warning',
        message: route,
        data: { status, code },
      }),
    reportError: error => void Sentry.captureException(error),
  };
}
