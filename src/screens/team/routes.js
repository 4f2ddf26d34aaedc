import { MANAGER_ROLES } from '../../config/roles';
import InviteFormScreen from './InviteFormScreen';

export const teamRoutes = [
  { name: 'InviteForm', component: InviteFormScreen, roles: MANAGER_ROLES, path: 'invite', isModal: true },
];
