import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/common/EmptyState';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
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
  return (
    <Screen isModal title={t('properties.edit')}>
      <QueryContent query={propertiesQuery} skeletonShape="rows">
        {() => <EmptyState icon="business-outline" tone="neutral" title={t('errors.not_found')} />}
      </QueryContent>
    </Screen>
  );
}
