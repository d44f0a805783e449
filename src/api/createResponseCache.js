const KEY_PREFIX = 'response:v1:';
const INDEX_KEY = `${KEY_PREFIX}index`;
export const MAX_ENTRY_COUNT = 300;
// Android cannot read back a row of more than about 2 MB.
const MAX_ENTRY_LENGTH = 1_500_000;

/** Keeps the most recently fetched responses, one storage key each, for reading offline. */
const createResponseCache = storage => {
  let pendingKeys = null;

  const loadKeys = () => {
    pendingKeys ??= storage.getItem(INDEX_KEY).then(index => new Set(JSON.parse(index)));
    return pendingKeys;
  };

  return {
    /** Resolves to `{data, cachedAt}` or null. */
    async readResponse(url) {
      return JSON.parse(await storage.getItem(KEY_PREFIX + url));
    },

    async writeResponse(url, data) {
      const key = KEY_PREFIX + url;
      const entry = JSON.stringify({ data, cachedAt: Date.now() });
      if (entry.length > MAX_ENTRY_LENGTH) {
        return;
      }
      const keys = await loadKeys();
      keys.delete(key);
      keys.add(key);
      const evictedKeys = [...keys].slice(0, -MAX_ENTRY_COUNT);
      evictedKeys.forEach(evictedKey => keys.delete(evictedKey));
      await storage.setMany({ [key]: entry, [INDEX_KEY]: JSON.stringify([...keys]) });
      if (evictedKeys.length > 0) {
        await storage.removeMany(evictedKeys);
      }
    },

    async clearResponses() {
      (await loadKeys()).clear();
      const storedKeys = await storage.getAllKeys();
      await storage.removeMany(storedKeys.filter(key => key.startsWith(KEY_PREFIX)));
    },
  };
};

export default createResponseCache;
