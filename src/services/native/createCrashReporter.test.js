import * as Sentry from '@sentry/react-native';
import createCrashReporter from './createCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const getSentryOptions = () => {
  createCrashReporter('https://key@sentry.example.org/1');
  return Sentry.init.mock.lastCall[0];
};

test('does not start Sentry without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test.each([
  { request: { headers: { Authorization: 'Bearer SECRET' } } },
  { extra: { __serialized__: { password: 'SECRET' } } },
  { message: 'Cannot open tenring://reset-password/SECRET' },
  {
    exception: {
      values: [{ value: 'Failed: https://club.example.org/uploads/1?signature=SECRET' }],
    },
  },
  {
    breadcrumbs: [
      { category: 'http', data: { url: 'https://club.example.org/', 'http.query': 'SECRET' } },
    ],
  },
  { breadcrumbs: [{ category: 'console', message: 'password SECRET' }] },
])('removes the secret from the event %j', event => {
  expect(JSON.stringify(getSentryOptions().beforeSend(event))).not.toContain('SECRET');
});

test('keeps only the method and status of a request breadcrumb', () => {
  const data = {
    method: 'GET',
    status_code: 500,
    url: 'https://club.example.org/invitations/SECRET',
  };

  const breadcrumb = getSentryOptions().beforeBreadcrumb({ category: 'xhr', data });

  expect(breadcrumb.data).toEqual({ method: 'GET', status_code: 500 });
});
