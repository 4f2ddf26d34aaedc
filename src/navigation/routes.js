import { accountRoutes } from '../screens/account/routes';
import { boardRoutes } from '../screens/board/routes';
import { exportRoutes } from '../screens/export/routes';
import { importRoutes } from '../screens/import/routes';
import { inboxRoutes } from '../screens/inbox/routes';
import { planningRoutes } from '../screens/planning/routes';
import { portfolioRoutes } from '../screens/portfolio/routes';
import { propertiesRoutes } from '../screens/properties/routes';
import { scheduleRoutes } from '../screens/schedule/routes';
import { syncRoutes } from '../screens/sync/routes';
import { teamRoutes } from '../screens/team/routes';
import { turnRoutes } from '../screens/turn/routes';
import { walkRoutes } from '../screens/walk/routes';
import { workRoutes } from '../screens/work/routes';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {Function} component
 * @property {string[]} roles The screen does not exist for any other role.
 * @property {string} path The deep link's path. Params are strings, such as ids.
 * @property {boolean} [isModal] Slides up from the bottom.
 */

/** @type {Route[]} */
const ROUTES = [
  ...accountRoutes,
  ...boardRoutes,
  ...exportRoutes,
  ...importRoutes,
  ...inboxRoutes,
  ...planningRoutes,
  ...portfolioRoutes,
  ...propertiesRoutes,
  ...scheduleRoutes,
  ...syncRoutes,
  ...teamRoutes,
  ...turnRoutes,
  ...walkRoutes,
  ...workRoutes,
];

const TAB_NAMES_BY_ROLE = {
  pm: ['Portfolio', 'Board', 'Schedule', 'Inbox', 'More'],
  sm: ['Board', 'Schedule', 'MyWork', 'Inbox', 'More'],
  tech: ['MyWork', 'Inbox', 'Account'],
  vendor: ['MyWork', 'Inbox', 'Account'],
};

/** Splits the routes of `role` into its tabs, in order, and the screens that open above them. */
export function listRoutes(role) {
  const routes = ROUTES.filter(({ roles }) => roles.includes(role));
  const tabRoutes = TAB_NAMES_BY_ROLE[role].flatMap((tabName) => routes.filter(({ name }) => name === tabName));
  return { tabRoutes, stackRoutes: routes.filter((route) => !tabRoutes.includes(route)) };
}
