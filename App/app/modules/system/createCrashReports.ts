import {
  captureException,
  createReactNativeRewriteFrames,
  type ErrorEvent,
  type Exception,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';

import type { CrashReportService } from '@app/services/system';

const BUNDLE_NAMES = ['app:///index.android.bundle', 'app:///main.jsbundle'];

function typeAndStackOf({ type, mechanism, stacktrace }: Exception): Exception {
  // Sentry takes lines of a message for frames if they look like addresses.
  const frames = stacktrace?.frames?.filter(({ filename = '' }) =>
    BUNDLE_NAMES.includes(filename),
  );
  return { type, mechanism, stacktrace: { frames } };
}

/** Names what may leave the phone. Messages can hold titles and tokens. */
function withoutContent(event: ErrorEvent): ErrorEvent {
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    // Sentry applies source maps only to events of this platform.
    platform: 'javascript',
    release: event.release,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    exception: { values: event.exception?.values?.map(typeAndStackOf) },
  };
}

export default function createCrashReports(
  dsn: string,
  version: string,
): CrashReportService {
  let isEnabled = false;
  let hasStarted = false;

  function start(): void {
    hasStarted = true;
    init({
      dsn,
      release: `tapeko@${version}`,
      // The native SDK adds an install id, and keeps reports to send later.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      defaultIntegrations: false,
      integrations: [
        reactNativeErrorHandlersIntegration({ onunhandledrejection: false }),
        createReactNativeRewriteFrames(),
      ],
      beforeSend: event =>
        isEnabled && event.level === 'fatal' ? withoutContent(event) : null,
    });
  }

  return {
    setEnabled(enabled) {
      isEnabled = enabled && dsn !== '';
      if (isEnabled && !hasStarted) start();
    },
    report(error) {
      if (isEnabled) captureException(error, { level: 'fatal' });
    },
  };
}
