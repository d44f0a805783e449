const TOKENS_KEY = 'tokens';

/** Holds `{accessToken, refreshToken}` in secure storage, with a copy in memory. */
const createTokenStore = secureStorage => {
  let tokens = null;

  return {
    getTokens: () => tokens,

    async loadTokens() {
      tokens = JSON.parse(await secureStorage.getItem(TOKENS_KEY));
    },

    async saveTokens(newTokens) {
      tokens = newTokens;
      await secureStorage.setItem(TOKENS_KEY, JSON.stringify(newTokens));
    },

    async clearTokens() {
      tokens = null;
      await secureStorage.removeItem(TOKENS_KEY);
    },
  };
};

export default createTokenStore;
