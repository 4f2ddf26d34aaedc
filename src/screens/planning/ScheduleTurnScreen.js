import { useTranslation } from 'react-i18next';

import EmptyState from '../../components/common/EmptyState';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import ScrollContent from '../../components/common/ScrollContent';
import NoUnitsState from '../../components/planning/NoUnitsState';
import ScheduleTurnForm from '../../components/planning/ScheduleTurnForm';
import { usePropertyFilter } from '../../hooks/usePropertyFilter';
import { useListTemplatesQuery } from '../../store/api/planningApi';
import { useListPropertiesQuery, useListUnitsQuery } from '../../store/api/propertyApi';
import { showToast } from '../../utils/toast';

/** Starts at the property `propertyId` with its unit `unitId` chosen, or else at the board's property. */
export default function ScheduleTurnScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { properties, propertyId: filteredId, setPropertyId: setFilteredId } = usePropertyFilter();
  const { propertyId = filteredId, unitId } = route.params ?? {};
  const propertyWithUnits = properties.find((property) => property.unit_count > 0);
  const initialProperty = properties.find(({ id }) => id === propertyId) ?? propertyWithUnits ?? properties[0];

  const propertiesQuery = useListPropertiesQuery();
  const templatesQuery = useListTemplatesQuery();
  const needsUnits = Boolean(unitId && initialProperty);
  const unitsQuery = useListUnitsQuery(initialProperty?.id, { skip: !initialProperty });
  const pendingQuery = [propertiesQuery, templatesQuery, ...(needsUnits ? [unitsQuery] : [])].find(({ data }) => !data);

  function showTurnsOnBoard(turns, property) {
    if (filteredId) {
      setFilteredId(property.id);
    }
    showToast(t('planning.saved', { count: turns.length }));
    navigation.popTo('Tabs', { screen: 'Board', params: { stage: turns[0].stage } });
  }

  if (!pendingQuery && propertyWithUnits) {
    return (
      <ScheduleTurnForm
        properties={properties}
        templates={templatesQuery.data.items}
        initialProperty={initialProperty}
        initialUnits={needsUnits ? unitsQuery.data.items.filter(({ id }) => id === unitId) : []}
        onSaved={showTurnsOnBoard}
      />
    );
  }
  return (
    <Screen isModal title={t('planning.title')}>
      <QueryContent query={pendingQuery ?? propertiesQuery} skeletonShape="rows">
        {() => (
          <ScrollContent>
            {initialProperty ? (
              <NoUnitsState onAdd={() => navigation.navigate('PropertyDetail', { propertyId: initialProperty.id })} />
            ) : (
              <EmptyState
                icon="business-outline"
                title={t('properties.empty.title')}
                message={t('planning.noProperties')}
                action={{ label: t('properties.add'), icon: 'add', onPress: () => navigation.navigate('PropertyForm') }}
              />
            )}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
