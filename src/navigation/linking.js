import { createURL } from 'expo-linking';

import { listRoutes } from './routes';

/** Returns React Navigation's linking options for the screens of `role`. */
export function createLinking(role) {
  const { tabRoutes, stackRoutes } = listRoutes(role);
  const mapPaths = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

  return {
    prefixes: [createURL('/')],
    config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: mapPaths(tabRoutes) }, ...mapPaths(stackRoutes) } },
  };
}
