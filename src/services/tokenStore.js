const TOKENS_KEY = 'tokens';
const INSTALLATION_KEY = 'hasStoredTokens';

/**
 * Keeps the tokens in the secure store. Its values survive a reinstall on iOS, so they count only
 * together with a marker in `settingsStorage`, which does not.
 */
export function createTokenStore({ secureStore, settingsStorage }) {
  return {
    async loadTokens() {
      const isSameInstallation = await settingsStorage.getItem(INSTALLATION_KEY);
      return isSameInstallation ? JSON.parse(await secureStore.getItemAsync(TOKENS_KEY)) : null;
    },

    async saveTokens(tokens) {
      await secureStore.setItemAsync(TOKENS_KEY, JSON.stringify(tokens));
      await settingsStorage.setItem(INSTALLATION_KEY, 'true');
    },

    deleteTokens: () => secureStore.deleteItemAsync(TOKENS_KEY),
  };
}
