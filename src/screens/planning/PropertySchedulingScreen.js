import { useTranslation } from 'react-i18next';

import MissingRecordScreen from '../../components/common/MissingRecordScreen';
import PropertySchedulingForm from '../../components/planning/PropertySchedulingForm';
import { useGetDefaultAssigneesQuery } from '../../store/api/planningApi';
import { useListPropertiesQuery } from '../../store/api/propertyApi';

export default function PropertySchedulingScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const propertiesQuery = useListPropertiesQuery();
  const assigneesQuery = useGetDefaultAssigneesQuery(propertyId);
  const property = propertiesQuery.data?.items.find(({ id }) => id === propertyId);

  if (!property || !assigneesQuery.data) {
    return (
      <MissingRecordScreen title={t('propertyScheduling.title')} query={property ? assigneesQuery : propertiesQuery} />
    );
  }
  return (
    <PropertySchedulingForm property={property} defaultAssignees={assigneesQuery.data} onSaved={navigation.goBack} />
  );
}
