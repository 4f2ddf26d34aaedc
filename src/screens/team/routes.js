import { MANAGER_ROLES } from '../../config/roles';
import InviteFormScreen from './InviteFormScreen';
import MemberFormScreen from './MemberFormScreen';
import MemberScreen from './MemberScreen';
import TeamScreen from './TeamScreen';

export const teamRoutes = [
  { name: 'Team', component: TeamScreen, roles: MANAGER_ROLES, path: 'team' },
  { name: 'Member', component: MemberScreen, roles: MANAGER_ROLES, path: 'team/:userId' },
  { name: 'MemberForm', component: MemberFormScreen, roles: MANAGER_ROLES, path: 'team/:userId/edit', isModal: true },
  { name: 'InviteForm', component: InviteFormScreen, roles: MANAGER_ROLES, path: 'invite', isModal: true },
];
