import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { useMemo } from 'react';

import { createOpenAction } from './destination';
import { listRoutes } from './routes';

/** Returns React Navigation's linking options for the screens of `role`. `incomingLinks` is from useIncomingLinks. */
export function useLinkingOptions(role, incomingLinks, navigation) {
  return useMemo(() => createLinkingOptions(role, incomingLinks, navigation), [role, incomingLinks, navigation]);
}

function createLinkingOptions(role, incomingLinks, navigation) {
  const { tabRoutes, stackRoutes } = listRoutes(role);
  const mapPaths = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

  return {
    prefixes: [createURL('/')],
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: mapPaths(tabRoutes) }, ...mapPaths(stackRoutes) } },
    getInitialURL: incomingLinks.takePendingUrl,
    subscribe: incomingLinks.subscribe,

    /** A link to a screen that the role lacks opens its first tab. A link without a path only opens the app. */
    getStateFromPath(path, config) {
      const hasPath = /^\/?\w/.test(path);
      return hasPath ? (getStateFromPath(path, config) ?? getStateFromPath(tabRoutes[0].path, config)) : undefined;
    },

    getActionFromState(state, config) {
      const route = state.routes.at(-1);
      return route.name === 'Tabs'
        ? getActionFromState(state, config)
        : createOpenAction(route, navigation.getCurrentRoute());
    },
  };
}
