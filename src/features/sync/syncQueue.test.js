import { createTestRuntime, replyWithError } from '../../../test/createTestRuntime';
import { buildSession, USER } from '../../../test/fixtures/session';
import { signOut, startSession } from '../auth/session';
import { enqueueSyncItem, loadSyncQueue, retrySyncItem } from './syncQueue';
import { selectFailedItems, selectPendingItems } from './syncQueueSlice';

const MINUTE_MS = 60_000;

const enqueueScores = async (store, seriesNumbers) => {
  for (const series of seriesNumbers) {
    await store.dispatch(
      enqueueSyncItem({ kind: 'score', args: { body: { series } }, label: 'Score' }),
    );
  }
  await jest.advanceTimersByTimeAsync(0);
};

/** Makes the server accept scores, and returns the array that collects their series numbers. */
const acceptScores = (server, isAuthorized = () => true) => {
  const acceptedSeries = [];
  server.onPost('/scores').reply(request => {
    if (!isAuthorized(request.headers.Authorization)) {
      return [401, { code: 'unauthorized' }];
    }
    acceptedSeries.push(JSON.parse(request.data).series);
    return [201, {}];
  });
  return acceptedSeries;
};

const createOfflineRuntime = async seriesNumbers => {
  const runtime = await createTestRuntime();
  runtime.server.onPost('/scores').networkError();
  await enqueueScores(runtime.store, seriesNumbers);
  return runtime;
};

test('sends queued items once and in order when the server returns', async () => {
  const { server } = await createOfflineRuntime([1, 2, 3]);

  const acceptedSeries = acceptScores(server);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(acceptedSeries).toEqual([1, 2, 3]);
});

test('sends queued items after an app restart', async () => {
  const { services } = await createOfflineRuntime([1, 2]);
  const { store, server } = await createTestRuntime({ services: { storage: services.storage } });
  const acceptedSeries = acceptScores(server);

  await store.dispatch(loadSyncQueue());
  await jest.advanceTimersByTimeAsync(0);

  expect(acceptedSeries).toEqual([1, 2]);
});

test.each([
  [429, { code: 'rate_limited' }],
  [500, { code: 'server_error' }],
  [404, '<html>A proxy without its upstream</html>'],
  [200, '<html>The sign-in page of a Wi-Fi network</html>'],
])('keeps an item that is answered with %i %j', async (status, body) => {
  const { store, server } = await createTestRuntime();
  server
    .onPost('/scores')
    .reply(status, body, { 'content-type': body.code ? 'application/json' : 'text/html' });

  await enqueueScores(store, [1]);
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(selectPendingItems(store.getState())).toHaveLength(1);
});

test('a refused item fails without blocking the next one', async () => {
  const { store, server } = await createTestRuntime();
  server.onPost('/scores').replyOnce(replyWithError(422, 'invalid_decimal_score'));
  const acceptedSeries = acceptScores(server);

  await enqueueScores(store, [1, 2]);

  expect(selectFailedItems(store.getState())).toMatchObject([
    { error: { code: 'invalid_decimal_score' } },
  ]);
  expect(acceptedSeries).toEqual([2]);
});

test('a failed item can be retried', async () => {
  const { store, server } = await createTestRuntime({
    responses: { 'POST /scores': replyWithError(403, 'role_required') },
  });
  await enqueueScores(store, [1]);
  const acceptedSeries = acceptScores(server);

  await store.dispatch(retrySyncItem(selectFailedItems(store.getState())[0]));
  await jest.advanceTimersByTimeAsync(0);

  expect(acceptedSeries).toEqual([1]);
});

test.each([
  ['its author', USER, [1]],
  ['another user', { ...USER, id: 'user-2' }, []],
])('after sign-out, signing in as %s sends only their items', async (_, user, expectedSeries) => {
  const { store, server } = await createOfflineRuntime([1]);
  await store.dispatch(signOut());
  const acceptedSeries = acceptScores(server);

  await store.dispatch(startSession(buildSession(user)));
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(acceptedSeries).toEqual(expectedSeries);
});

test('a token that expired behind a full queue is refreshed once', async () => {
  const seriesNumbers = Array.from({ length: 200 }, (_, index) => index);
  const { server, getRequestBodies } = await createOfflineRuntime(seriesNumbers);
  server.onPost('/auth/refresh').reply(200, { accessToken: 'new-token' });

  const acceptedSeries = acceptScores(server, header => header === 'Bearer new-token');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(acceptedSeries).toEqual(seriesNumbers);
  expect(getRequestBodies('POST /auth/refresh')).toHaveLength(1);
});

test('queueing rejects when storage cannot be written', async () => {
  const { store, services } = await createTestRuntime();
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

  await expect(enqueueScores(store, [1])).rejects.toThrow('disk full');
});
