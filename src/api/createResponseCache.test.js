import { createMemoryStorage } from '../../test/createFakeServices';
import createResponseCache, { MAX_ENTRY_COUNT } from './createResponseCache';

test('evicts the least recently fetched response, also after a restart', async () => {
  const storage = createMemoryStorage();
  const cache = createResponseCache(storage);
  for (let index = 0; index < MAX_ENTRY_COUNT; index += 1) {
    await cache.writeResponse(`/resources/${index}`, index);
  }
  await cache.writeResponse('/resources/0', 'fetched again');

  await createResponseCache(storage).writeResponse('/resources/new', 'new');

  expect(await cache.readResponse('/resources/0')).toMatchObject({ data: 'fetched again' });
  expect(await cache.readResponse('/resources/1')).toBeNull();
});
