import { createTestRuntime, replyWithError } from '../../test/createTestRuntime';
import { selectUser } from '../features/auth/authSlice';

const replyUnauthorized = replyWithError(401, 'unauthorized');
const requireNewToken = request =>
  request.headers.Authorization === 'Bearer new-token' ? [200, 'content'] : replyUnauthorized();

const createExpiredSession = responses =>
  createTestRuntime({
    responses: {
      'GET /resource': requireNewToken,
      'POST /auth/refresh': { accessToken: 'new-token' },
      ...responses,
    },
  });

test('concurrent requests with an expired token share one refresh', async () => {
  const { services, getRequestBodies } = await createExpiredSession();

  const responses = await Promise.all(
    [1, 2, 3].map(() => services.apiClient.http.get('/resource')),
  );

  expect(responses.map(response => response.data)).toEqual(['content', 'content', 'content']);
  expect(getRequestBodies('POST /auth/refresh')).toHaveLength(1);
});

test('a request is retried only once', async () => {
  const { services, getRequestBodies } = await createExpiredSession({
    'GET /resource': replyUnauthorized,
  });

  await expect(services.apiClient.http.get('/resource')).rejects.toThrow('401');

  expect(getRequestBodies('GET /resource')).toHaveLength(2);
});

test('a rejected refresh signs out', async () => {
  const { services, store } = await createExpiredSession({
    'POST /auth/refresh': replyUnauthorized,
  });

  await expect(services.apiClient.http.get('/resource')).rejects.toThrow('401');

  expect(selectUser(store.getState())).toBeNull();
  expect(await services.secureStorage.getItem('tokens')).toBeNull();
});

test('an unavailable server does not sign out', async () => {
  const { services, store } = await createExpiredSession({
    'POST /auth/refresh': () => [502, 'Bad Gateway'],
  });

  await expect(services.apiClient.http.get('/resource')).rejects.toThrow('502');

  expect(selectUser(store.getState())).not.toBeNull();
});
