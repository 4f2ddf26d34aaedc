import { useListPropertiesQuery } from '../store/api/propertyApi';
import { usePreference } from './usePreference';

/**
 * Returns the property to which the board and the schedule are filtered. `propertyId` is null for all
 * properties, and once the remembered property is archived or out of the user's access.
 */
export function usePropertyFilter() {
  const [rememberedId, setPropertyId] = usePreference('propertyId', null);
  const { data } = useListPropertiesQuery();
  const properties = data?.items.filter(({ archived }) => !archived) ?? [];
  const property = properties.find(({ id }) => id === rememberedId) ?? null;
  const propertyId = data && !property ? null : rememberedId;

  return { properties, property, propertyId, setPropertyId };
}
