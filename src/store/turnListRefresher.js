import { listScreenTags } from './api/baseApi';

const BACKGROUND_REFRESH_DELAY_MS = 60_000;

/**
 * Hidden screens stay mounted, and their turn lists are large. After `markListsStale()`, a screen's lists are
 * refetched when it is the current screen of `navigation`, and all lists after BACKGROUND_REFRESH_DELAY_MS,
 * which keeps the offline cache recent.
 */
export function createTurnListRefresher(navigation, invalidateTags) {
  const refreshedScreenNames = new Set();
  // The timer is set for as long as some list is stale.
  let backgroundTimer = null;

  function takeStaleTags() {
    const screenName = navigation.isReady() && navigation.getCurrentRoute()?.name;
    if (!backgroundTimer || !screenName || refreshedScreenNames.has(screenName)) {
      return [];
    }
    refreshedScreenNames.add(screenName);
    return listScreenTags(screenName);
  }

  function refreshAllScreens() {
    backgroundTimer = null;
    invalidateTags(['TurnList']);
  }

  const removeNavigationListener = navigation.addListener('state', () => invalidateTags(takeStaleTags()));
  return {
    /** Returns the current screen's tags, for the caller to invalidate together with its own. */
    markListsStale() {
      refreshedScreenNames.clear();
      backgroundTimer ??= setTimeout(refreshAllScreens, BACKGROUND_REFRESH_DELAY_MS);
      return takeStaleTags();
    },
    stopRefreshing() {
      removeNavigationListener();
      clearTimeout(backgroundTimer);
    },
  };
}
