import type {
  AuthTokens,
  KeyValueStorage,
  TokenStorage,
} from '../../src/services';

/** The `localStorage` key of the tokens, which are stored as JSON. */
export const TOKENS_KEY = 'frontrack.tokens';
const ITEM_KEY_PREFIX = 'frontrack.storage.';

export const tokenStorage: TokenStorage = {
  async loadTokens() {
    const json = localStorage.getItem(TOKENS_KEY);
    return json === null ? null : (JSON.parse(json) as AuthTokens);
  },
  async saveTokens(tokens) {
    localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens));
  },
  async clearTokens() {
    localStorage.removeItem(TOKENS_KEY);
  },
};

export const keyValueStorage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(ITEM_KEY_PREFIX + key),
  setItem: async (key, value) =>
    localStorage.setItem(ITEM_KEY_PREFIX + key, value),
  removeItem: async key => localStorage.removeItem(ITEM_KEY_PREFIX + key),
  getMany: async keys =>
    Object.fromEntries(
      keys.map(key => [key, localStorage.getItem(ITEM_KEY_PREFIX + key)]),
    ),
  setMany: async entries =>
    Object.entries(entries).forEach(([key, value]) =>
      localStorage.setItem(ITEM_KEY_PREFIX + key, value),
    ),
  removeMany: async keys =>
    keys.forEach(key => localStorage.removeItem(ITEM_KEY_PREFIX + key)),
  getAllKeys: async () =>
    Object.keys(localStorage)
      .filter(key => key.startsWith(ITEM_KEY_PREFIX))
      .map(key => key.slice(ITEM_KEY_PREFIX.length)),
};
