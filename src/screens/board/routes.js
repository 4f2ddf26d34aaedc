import { MANAGER_ROLES } from '../../config/roles';
import BoardScreen from './BoardScreen';
import UnitHistoryScreen from './UnitHistoryScreen';

export const boardRoutes = [
  { name: 'Board', component: BoardScreen, roles: MANAGER_ROLES, path: 'board' },
  { name: 'UnitHistory', component: UnitHistoryScreen, roles: MANAGER_ROLES, path: 'units/:unitId/history' },
];
