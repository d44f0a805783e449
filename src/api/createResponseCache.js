const KEY_PREFIX = 'response:v1:';
const INDEX_KEY = `${KEY_PREFIX}index`;
export const MAX_ENTRY_COUNT = 300;
// Android cannot read back a row of more than about 2 MB.
const MAX_ENTRY_LENGTH = 1_500_000;
export const LARGE_RESPONSE_LENGTH = 100_000;
export const REWRITE_INTERVAL_MS = 30_000;

/** Keeps the most recently fetched responses, one storage key each, for reading offline. */
const createResponseCache = storage => {
  let pendingKeys = null;
  // `{json, storedAt, latestEntry}` of each key that was stored within `REWRITE_INTERVAL_MS`.
  const recentWrites = new Map();

  const loadKeys = () => {
    pendingKeys ??= storage.getItem(INDEX_KEY).then(index => new Set(JSON.parse(index)));
    return pendingKeys;
  };

  const storeEntry = async (key, entry) => {
    const keys = await loadKeys();
    // A key among the newest is far from eviction, so its position need not change.
    if ([...keys].slice(-MAX_ENTRY_COUNT / 2).includes(key)) {
      await storage.setItem(key, JSON.stringify(entry));
      return;
    }
    keys.delete(key);
    keys.add(key);
    const evictedKeys = [...keys].slice(0, -MAX_ENTRY_COUNT);
    evictedKeys.forEach(evictedKey => {
      keys.delete(evictedKey);
      recentWrites.delete(evictedKey);
    });
    await storage.setMany({ [key]: JSON.stringify(entry), [INDEX_KEY]: JSON.stringify([...keys]) });
    if (evictedKeys.length > 0) {
      await storage.removeMany(evictedKeys);
    }
  };

  const deleteExpiredWrites = () =>
    recentWrites.forEach(({ storedAt }, key) => {
      if (Math.abs(Date.now() - storedAt) >= REWRITE_INTERVAL_MS) {
        recentWrites.delete(key);
      }
    });

  return {
    /** Resolves to `{data, cachedAt}` or null. */
    async readResponse(url) {
      const key = KEY_PREFIX + url;
      return recentWrites.get(key)?.latestEntry ?? JSON.parse(await storage.getItem(key));
    },

    /**
     * Within `REWRITE_INTERVAL_MS` of the last write, an unchanged response stays in memory. With
     * `isLive`, so does a large one that has changed.
     */
    async writeResponse(url, data, { isLive = false } = {}) {
      const key = KEY_PREFIX + url;
      const entry = { data, cachedAt: Date.now() };
      const json = JSON.stringify(data);
      if (json.length > MAX_ENTRY_LENGTH) {
        return;
      }
      deleteExpiredWrites();
      const recentWrite = recentWrites.get(key);
      const isThrottled = isLive && json.length > LARGE_RESPONSE_LENGTH;
      if (recentWrite && (isThrottled || recentWrite.json === json)) {
        recentWrite.latestEntry = entry;
        return;
      }
      recentWrites.set(key, { json, storedAt: entry.cachedAt, latestEntry: entry });
      await storeEntry(key, entry);
    },

    async clearResponses() {
      recentWrites.clear();
      (await loadKeys()).clear();
      const storedKeys = await storage.getAllKeys();
      await storage.removeMany(storedKeys.filter(key => key.startsWith(KEY_PREFIX)));
    },
  };
};

export default createResponseCache;
