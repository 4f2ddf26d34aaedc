import { ALL_ROLES } from '../../config/roles';
import InboxScreen from './InboxScreen';

export const inboxRoutes = [{ name: 'Inbox', component: InboxScreen, roles: ALL_ROLES, path: 'inbox' }];
