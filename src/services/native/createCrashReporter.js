import * as Sentry from '@sentry/react-native';

// Signed URLs carry their secret in the query, and mailed links carry theirs in the path.
const URL_PATH_AND_QUERY = /(https?:\/\/[^/\s]+|tenring:\/)\/\S*/g;

const redactUrls = text => text?.replace(URL_PATH_AND_QUERY, '$1/[redacted]');

const sanitizeBreadcrumb = ({ data, message, ...breadcrumb }) =>
  breadcrumb.category === 'console'
    ? null
    : {
        ...breadcrumb,
        message: redactUrls(message),
        data: { method: data?.method, status_code: data?.status_code },
      };

const sanitizeEvent = event => ({
  ...event,
  request: undefined,
  extra: undefined,
  message: redactUrls(event.message),
  breadcrumbs: event.breadcrumbs?.map(sanitizeBreadcrumb).filter(Boolean),
  exception: event.exception && {
    values: event.exception.values.map(error => ({ ...error, value: redactUrls(error.value) })),
  },
});

/** Without a `dsn`, Sentry is never started and reports go nowhere. */
const createCrashReporter = dsn => {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      beforeBreadcrumb: sanitizeBreadcrumb,
      beforeSend: sanitizeEvent,
    });
  }
  return {
    captureError(error) {
      Sentry.captureException(error);
    },
  };
};

export default createCrashReporter;
