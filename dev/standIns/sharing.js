import { setStringAsync } from 'expo-clipboard';

export function createBrowserSharing() {
  return { shareText: (message) => setStringAsync(message) };
}
