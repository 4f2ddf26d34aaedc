import { MANAGER_ROLES } from '../../config/roles';
import TurnDetailScreen from './TurnDetailScreen';

export const turnRoutes = [
  { name: 'TurnDetail', component: TurnDetailScreen, roles: MANAGER_ROLES, path: 'turns/:turnId' },
];
