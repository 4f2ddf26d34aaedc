export function createBrowserSecureStore() {
  return {
    getItemAsync: async (key) => localStorage.getItem(`secure/${key}`),
    setItemAsync: async (key, value) => localStorage.setItem(`secure/${key}`, value),
    deleteItemAsync: async (key) => localStorage.removeItem(`secure/${key}`),
  };
}
