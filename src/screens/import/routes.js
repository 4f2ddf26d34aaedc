import { MANAGER_ROLES } from '../../config/roles';
import ImportScreen from './ImportScreen';

export const importRoutes = [{ name: 'Import', component: ImportScreen, roles: MANAGER_ROLES, path: 'import' }];
