import { useTranslation } from 'react-i18next';

import MissingRecordScreen from '../../components/common/MissingRecordScreen';
import PropertyForm from '../../components/property/PropertyForm';
import { useListPropertiesQuery } from '../../store/api/propertyApi';

/** Edits the property `propertyId`, or adds one without it. */
export default function PropertyFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const propertyId = route.params?.propertyId;
  const propertiesQuery = useListPropertiesQuery(undefined, { skip: !propertyId });
  const property = propertiesQuery.data?.items.find(({ id }) => id === propertyId);

  if (!propertyId) {
    return <PropertyForm onSaved={({ id }) => navigation.replace('PropertyDetail', { propertyId: id })} />;
  }
  if (property) {
    return <PropertyForm property={property} onSaved={navigation.goBack} />;
  }
  return <MissingRecordScreen title={t('properties.edit')} query={propertiesQuery} />;
}
