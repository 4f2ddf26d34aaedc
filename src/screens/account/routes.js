import { ALL_ROLES, MANAGER_ROLES } from '../../config/roles';
import AccountScreen from './AccountScreen';
import MoreScreen from './MoreScreen';
import SubscriptionScreen from './SubscriptionScreen';

export const accountRoutes = [
  { name: 'More', component: MoreScreen, roles: MANAGER_ROLES, path: 'more' },
  { name: 'Account', component: AccountScreen, roles: ALL_ROLES, path: 'account' },
  { name: 'Subscription', component: SubscriptionScreen, roles: ALL_ROLES, path: 'subscription' },
];
