import { ALL_ROLES } from '../../config/roles';
import SyncScreen from './SyncScreen';

export const syncRoutes = [{ name: 'Sync', component: SyncScreen, roles: ALL_ROLES, path: 'sync' }];
