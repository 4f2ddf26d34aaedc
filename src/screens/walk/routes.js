import { ALL_ROLES } from '../../config/roles';
import WalkDetailScreen from './WalkDetailScreen';
import WalkScreen from './WalkScreen';

export const walkRoutes = [
  { name: 'Walk', component: WalkScreen, roles: ALL_ROLES, path: 'walk/:turnId' },
  { name: 'WalkDetail', component: WalkDetailScreen, roles: ALL_ROLES, path: 'turns/:turnId/walks/:walkId' },
];
