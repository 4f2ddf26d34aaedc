import { MANAGER_ROLES } from '../../config/roles';
import PropertiesScreen from './PropertiesScreen';
import PropertyDetailScreen from './PropertyDetailScreen';
import PropertyFormScreen from './PropertyFormScreen';

export const propertiesRoutes = [
  { name: 'Properties', component: PropertiesScreen, roles: MANAGER_ROLES, path: 'properties' },
  { name: 'PropertyDetail', component: PropertyDetailScreen, roles: MANAGER_ROLES, path: 'properties/:propertyId' },
  { name: 'PropertyForm', component: PropertyFormScreen, roles: MANAGER_ROLES, path: 'property-form', isModal: true },
];
