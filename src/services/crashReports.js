import { captureException, init as initSentry, setTag, setUser } from '@sentry/react-native';

/** Reports crashes to Sentry with the user's id and role. Without `dsn`, Sentry is not started and sends nothing. */
export function createCrashReports(dsn) {
  if (dsn) {
    initSentry({
      dsn,
      sendDefaultPii: false,
      attachScreenshot: false,
      attachViewHierarchy: false,
      // Breadcrumbs hold URLs and console text, and a native crash does not pass through beforeSend.
      maxBreadcrumbs: 0,
      beforeSend: sanitizeEvent,
    });
  }

  return {
    setIdentity({ userId, role }) {
      setUser(userId ? { id: userId } : null);
      setTag('role', role ?? 'none');
    },
    reportError: (error) => captureException(error),
  };
}

/** Copies only the fields that cannot hold user data. An error's message can quote any value, so it is left out. */
function sanitizeEvent(event) {
  return {
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    contexts: { os: event.contexts?.os, device: { model: event.contexts?.device?.model } },
    user: { id: event.user?.id },
    tags: { role: event.tags?.role },
    exception: {
      values: event.exception?.values.map(({ type, mechanism, stacktrace }) => ({ type, mechanism, stacktrace })),
    },
  };
}
