import { MANAGER_ROLES } from '../../config/roles';
import PropertySchedulingScreen from './PropertySchedulingScreen';
import ScheduleTurnScreen from './ScheduleTurnScreen';
import TemplateFormScreen from './TemplateFormScreen';
import TemplatesScreen from './TemplatesScreen';

export const planningRoutes = [
  { name: 'ScheduleTurn', component: ScheduleTurnScreen, roles: MANAGER_ROLES, path: 'schedule-turn', isModal: true },
  { name: 'Templates', component: TemplatesScreen, roles: MANAGER_ROLES, path: 'templates' },
  { name: 'TemplateForm', component: TemplateFormScreen, roles: MANAGER_ROLES, path: 'template-form', isModal: true },
  {
    name: 'PropertyScheduling',
    component: PropertySchedulingScreen,
    roles: MANAGER_ROLES,
    path: 'properties/:propertyId/scheduling',
    isModal: true,
  },
];
