/** The AsyncStorage interface on the `localStorage` keys that start with `prefix`. */
const createStorage = prefix => ({
  getItem: async key => localStorage.getItem(prefix + key),
  setItem: async (key, value) => localStorage.setItem(prefix + key, value),
  removeItem: async key => localStorage.removeItem(prefix + key),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length)),
  getMany: async keys =>
    Object.fromEntries(keys.map(key => [key, localStorage.getItem(prefix + key)])),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) => localStorage.setItem(prefix + key, value)),
  removeMany: async keys => keys.forEach(key => localStorage.removeItem(prefix + key)),
});

export default createStorage;
