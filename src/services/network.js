import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetwork() {
  // The default reachability check calls a Google address. The app probes its own server instead.
  configure({ reachabilityShouldRun: () => false });

  return {
    /** Calls `listener` whenever the phone's network changes, and returns a function that unsubscribes. */
    subscribe: (listener) => addEventListener(() => listener()),
  };
}
