import { createMemoryStorage } from '../../../test/createFakeServices';
import { createTestRuntime, replyWithError } from '../../../test/createTestRuntime';
import { buildPracticeSession, buildSeriesTotals } from '../../../test/fixtures/practice';
import { USER } from '../../../test/fixtures/session';
import { api } from '../../api';
import { endSession } from '../auth/session';
import { loadSyncQueue } from '../sync/syncQueue';
import { selectPendingItems } from '../sync/syncQueueSlice';
import { selectLocalWrites } from './practiceSlice';
import { deleteSession, saveSession } from './sessionSync';

const SAVE_ROUTE = 'PUT /practice-sessions/session-1';
const TREND_ROUTE = 'GET /users/user-1/practice-trend';
const SESSION = buildPracticeSession({ series: buildSeriesTotals(103.4) });

const createOfflineRuntime = async options => {
  const runtime = await createTestRuntime(options);
  runtime.server.onAny().networkError();
  await runtime.store.dispatch(loadSyncQueue());
  return runtime;
};

const createOnlineRuntime = async options => {
  const runtime = await createTestRuntime(options);
  runtime.server.onPut().reply(({ data }) => [200, JSON.parse(data)]);
  return runtime;
};

const listLocalSessions = store =>
  selectLocalWrites(store.getState()).map(({ session }) => session);

const saveOfflineAndSignOut = async () => {
  const services = { storage: createMemoryStorage() };
  const { store } = await createOfflineRuntime({ services });
  await store.dispatch(saveSession(SESSION));
  await store.dispatch(endSession());
  return services;
};

test('overlapping saves of a session leave only the newest in the queue', async () => {
  const { store } = await createOfflineRuntime();

  await Promise.all(
    ['a', 'b', 'c'].map(notes => store.dispatch(saveSession({ ...SESSION, notes }))),
  );

  expect(selectPendingItems(store.getState())).toMatchObject([{ args: { body: { notes: 'c' } } }]);
});

test('deleting a session replaces its unsent save', async () => {
  const { store } = await createOfflineRuntime();
  await store.dispatch(saveSession(SESSION));

  await store.dispatch(deleteSession(SESSION));

  expect(selectPendingItems(store.getState())).toMatchObject([{ kind: 'practiceSessionDeletion' }]);
});

test('an unsent session survives sign-out and a restart', async () => {
  const services = await saveOfflineAndSignOut();

  const { store } = await createOfflineRuntime({ services });

  expect(listLocalSessions(store)).toMatchObject([{ status: 'ongoing', series: SESSION.series }]);
});

test('another user of the phone does not see an unsent session', async () => {
  const services = await saveOfflineAndSignOut();

  const { store } = await createOfflineRuntime({ services, user: { ...USER, id: 'user-2' } });

  expect(listLocalSessions(store)).toEqual([]);
});

test('a refused session stays on the phone', async () => {
  const { store } = await createTestRuntime({
    responses: { [SAVE_ROUTE]: replyWithError(422, 'future_practice_date') },
  });

  await store.dispatch(saveSession(SESSION));
  await jest.advanceTimersByTimeAsync(100);

  expect(listLocalSessions(store)).toMatchObject([{ series: SESSION.series }]);
});

test('an edit is dated after its previous version although the clock is behind', async () => {
  const { store } = await createOfflineRuntime();

  await store.dispatch(saveSession({ ...SESSION, enteredAt: '2027-03-01T13:00:00.000Z' }));

  expect(listLocalSessions(store)[0].enteredAt).toBe('2027-03-01T13:00:00.001Z');
});

test('the store keeps only the last five sent sessions', async () => {
  const { store } = await createOnlineRuntime();

  await Promise.all([...'abcdefg'].map(id => store.dispatch(saveSession({ ...SESSION, id }))));
  await jest.advanceTimersByTimeAsync(100);

  expect(listLocalSessions(store).map(({ id }) => id)).toEqual([...'cdefg']);
});

test.each([
  ['ongoing', 0],
  ['finished', 1],
])('saving a session as %s refetches the trend %p times', async (status, refetchCount) => {
  const { store, getRequestBodies } = await createOnlineRuntime({
    responses: { [TREND_ROUTE]: {} },
  });
  await store.dispatch(api.endpoints.getPracticeTrend.initiate({ userId: USER.id }));

  await store.dispatch(saveSession({ ...SESSION, status }));
  await jest.advanceTimersByTimeAsync(100);

  expect(getRequestBodies(TREND_ROUTE)).toHaveLength(1 + refetchCount);
});
