import { ALL_ROLES } from '../../config/roles';
import MyWorkScreen from './MyWorkScreen';
import TaskScreen from './TaskScreen';

export const workRoutes = [
  { name: 'MyWork', component: MyWorkScreen, roles: ALL_ROLES, path: 'my-work' },
  { name: 'Task', component: TaskScreen, roles: ALL_ROLES, path: 'tasks/:taskId' },
];
