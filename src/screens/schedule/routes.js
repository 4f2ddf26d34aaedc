import { MANAGER_ROLES } from '../../config/roles';
import ScheduleScreen from './ScheduleScreen';

export const scheduleRoutes = [{ name: 'Schedule', component: ScheduleScreen, roles: MANAGER_ROLES, path: 'schedule' }];
