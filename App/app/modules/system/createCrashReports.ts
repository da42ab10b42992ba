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

function keepTypeAndStack({
  type,
  mechanism,
  stacktrace,
}: Exception): Exception {
  // Sentry mistakes a line of the message for a stack frame if it holds a URL.
  const frames = stacktrace?.frames?.filter(({ filename = '' }) =>
    BUNDLE_NAMES.includes(filename),
  );
  return { type, mechanism, stacktrace: { frames } };
}

/** Only these fields may leave the phone. An error's message can hold titles and tokens. */
function removePrivateData(event: ErrorEvent): ErrorEvent {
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
    exception: { values: event.exception?.values?.map(keepTypeAndStack) },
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
        isEnabled && event.level === 'fatal' ? removePrivateData(event) : null,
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
