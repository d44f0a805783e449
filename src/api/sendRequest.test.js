import { createTestRuntime } from '../../test/createTestRuntime';
import { signOut } from '../features/auth/session';
import { api } from '.';
import { selectCachedAt, selectClockOffsetMs } from './connectionSlice';

const LANES_PATH = '/clubs/club-1/lanes';
const LANES = [{ id: 'lane-1' }];
const DAY_MS = 86_400_000;

const fetchLanes = async store => {
  const result = await store.dispatch(
    api.endpoints.listLanes.initiate({ clubId: 'club-1' }, { forceRefetch: true }),
  );
  await jest.advanceTimersByTimeAsync(0);
  return result;
};

const createRuntimeWithCachedLanes = async () => {
  const runtime = await createTestRuntime({ responses: { [`GET ${LANES_PATH}`]: LANES } });
  await fetchLanes(runtime.store);
  runtime.store.dispatch(api.util.resetApiState());
  return runtime;
};

test('an unreachable server gives the last response and its age', async () => {
  const { store, server } = await createRuntimeWithCachedLanes();
  const fetchTime = Date.now();
  jest.advanceTimersByTime(DAY_MS);
  server.onGet(LANES_PATH).networkError();

  const result = await fetchLanes(store);

  expect(result.data).toEqual(LANES);
  expect(selectCachedAt(store.getState(), result.requestId)).toBe(fetchTime);
});

test('a refusal is not hidden by the last response', async () => {
  const { store, server } = await createRuntimeWithCachedLanes();
  server.onGet(LANES_PATH).reply(403, { code: 'membership_suspended' });

  const result = await fetchLanes(store);

  expect(result.error.code).toBe('membership_suspended');
});

test('signing out removes the stored responses', async () => {
  const { store, services } = await createRuntimeWithCachedLanes();

  await store.dispatch(signOut());

  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('the Date header corrects a device clock that is a day ahead', async () => {
  const { store, server } = await createTestRuntime();
  server.onGet(LANES_PATH).reply(200, LANES, { date: new Date(Date.now() - DAY_MS).toUTCString() });

  await fetchLanes(store);

  expect(selectClockOffsetMs(store.getState())).toBe(-DAY_MS);
});
