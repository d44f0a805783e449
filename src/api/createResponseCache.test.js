import { createMemoryStorage } from '../../test/createFakeServices';
import createResponseCache, {
  LARGE_RESPONSE_LENGTH,
  MAX_ENTRY_COUNT,
  REWRITE_INTERVAL_MS,
} from './createResponseCache';

const readAfterRestart = (storage, url) => createResponseCache(storage).readResponse(url);

const buildLargeResponse = version => ({ version, text: 'x'.repeat(LARGE_RESPONSE_LENGTH) });

const createCacheWithFirstVersion = async () => {
  const storage = createMemoryStorage();
  const cache = createResponseCache(storage);
  await cache.writeResponse('/large', buildLargeResponse(1));
  jest.spyOn(storage, 'setItem');
  jest.spyOn(storage, 'setMany');
  return { cache, storage };
};

afterEach(() => jest.restoreAllMocks());

test('evicts the least recently fetched response, also after a restart', async () => {
  const storage = createMemoryStorage();
  const cache = createResponseCache(storage);
  for (let index = 0; index < MAX_ENTRY_COUNT; index += 1) {
    await cache.writeResponse(`/resources/${index}`, index);
  }
  await cache.writeResponse('/resources/0', 'fetched again');

  await createResponseCache(storage).writeResponse('/resources/new', 'new');

  expect(await readAfterRestart(storage, '/resources/0')).toMatchObject({ data: 'fetched again' });
  expect(await readAfterRestart(storage, '/resources/1')).toBeNull();
});

test('does not store an unchanged response again', async () => {
  const { cache, storage } = await createCacheWithFirstVersion();

  await cache.writeResponse('/large', buildLargeResponse(1));

  expect(storage.setItem).not.toHaveBeenCalled();
  expect(storage.setMany).not.toHaveBeenCalled();
});

test('stores a changed response without rewriting the index', async () => {
  const { cache, storage } = await createCacheWithFirstVersion();

  await cache.writeResponse('/large', buildLargeResponse(2));

  expect((await readAfterRestart(storage, '/large')).data.version).toBe(2);
  expect(storage.setMany).not.toHaveBeenCalled();
});

test('keeps a large live response in memory within the rewrite interval', async () => {
  const { cache, storage } = await createCacheWithFirstVersion();

  await cache.writeResponse('/large', buildLargeResponse(2), { isLive: true });

  expect((await cache.readResponse('/large')).data.version).toBe(2);
  expect((await readAfterRestart(storage, '/large')).data.version).toBe(1);
});

test('stores a large live response after the rewrite interval', async () => {
  const { cache, storage } = await createCacheWithFirstVersion();
  const expiryTime = Date.now() + REWRITE_INTERVAL_MS;
  jest.spyOn(Date, 'now').mockReturnValue(expiryTime);

  await cache.writeResponse('/large', buildLargeResponse(2), { isLive: true });

  expect((await readAfterRestart(storage, '/large')).data.version).toBe(2);
});
