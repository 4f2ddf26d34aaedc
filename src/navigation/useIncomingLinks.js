import { useEffect, useState } from 'react';
import { Linking } from 'react-native';

/**
 * Receives deep links for as long as the app runs, whereas a navigator exists only for one membership. A link
 * that arrives before sign-in waits for the navigator, and no link opens again after a change of membership.
 */
export function useIncomingLinks() {
  const [incomingLinks] = useState(createLinkBuffer);

  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => incomingLinks.receiveUrl(url));
    return () => subscription.remove();
  }, [incomingLinks]);

  return incomingLinks;
}

function createLinkBuffer() {
  let pendingUrl = Linking.getInitialURL();
  let currentListener = null;

  return {
    receiveUrl(url) {
      if (currentListener) {
        currentListener(url);
      } else {
        pendingUrl = url;
      }
    },

    takePendingUrl() {
      const url = pendingUrl;
      pendingUrl = null;
      return url;
    },

    subscribe(listener) {
      currentListener = listener;
      return () => {
        currentListener = null;
      };
    },
  };
}
