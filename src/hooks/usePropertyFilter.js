import { useListPropertiesQuery } from '../store/api/propertyApi';
import { usePreference } from './usePreference';

const selectItems = ({ data }) => ({ items: data?.items });

/**
 * Returns the property to which the board and the schedule are filtered. `propertyId` is null for all
 * properties, and once the remembered property is archived or out of the user's access.
 */
export function usePropertyFilter({ skip = false } = {}) {
  const [rememberedId, setPropertyId] = usePreference('propertyId', null);
  const { items } = useListPropertiesQuery(undefined, { skip, selectFromResult: selectItems });
  const properties = items?.filter(({ archived }) => !archived) ?? [];
  const property = properties.find(({ id }) => id === rememberedId) ?? null;
  const propertyId = items && !property ? null : rememberedId;

  return { properties, property, propertyId, setPropertyId };
}
