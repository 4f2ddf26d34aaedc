import { ALL_ROLES } from '../../config/roles';
import ExportScreen from './ExportScreen';

export const exportRoutes = [{ name: 'Export', component: ExportScreen, roles: ALL_ROLES, path: 'export' }];
