import { MANAGER_ROLES } from '../../config/roles';
import PropertiesScreen from './PropertiesScreen';
import PropertyFormScreen from './PropertyFormScreen';

export const propertiesRoutes = [
  { name: 'Properties', component: PropertiesScreen, roles: MANAGER_ROLES, path: 'properties' },
  { name: 'PropertyForm', component: PropertyFormScreen, roles: MANAGER_ROLES, path: 'property-form', isModal: true },
];
