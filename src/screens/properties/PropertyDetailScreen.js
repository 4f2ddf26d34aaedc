import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import DebouncedSearchField from '../../components/common/DebouncedSearchField';
import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import Skeleton from '../../components/common/Skeleton';
import PropertySheets from '../../components/property/PropertySheets';
import UnitList from '../../components/property/UnitList';
import { useListPropertiesQuery, useListUnitsQuery } from '../../store/api/propertyApi';
import { contentColumn, spacing } from '../../theme/layout';

export default function PropertyDetailScreen({ route }) {
  const { t } = useTranslation();
  const { propertyId } = route.params;
  const propertiesQuery = useListPropertiesQuery();
  const unitsQuery = useListUnitsQuery(propertyId);
  const [searchText, setSearchText] = useState('');
  const [sheetName, setSheetName] = useState(null);
  const property = propertiesQuery.data?.items.find(({ id }) => id === propertyId);
  const isSearchable = searchText !== '' || unitsQuery.currentData?.items.length > 0;
  const menuAction = {
    icon: 'ellipsis-horizontal',
    label: t('properties.detail.menu'),
    onPress: () => setSheetName('menu'),
  };

  const renderUnits = ({ items }) =>
    property ? (
      <UnitList
        property={property}
        units={items}
        searchText={searchText}
        onClearSearch={() => setSearchText('')}
        onRefresh={() => Promise.all([propertiesQuery.refetch(), unitsQuery.refetch()])}
      />
    ) : (
      // The list of properties is still loading, has failed, or predates this property.
      <QueryContent query={propertiesQuery} skeletonShape="rows">
        {() => <Skeleton shape="rows" />}
      </QueryContent>
    );

  return (
    <Screen
      title={property?.name ?? t('common.property')}
      actions={property ? [menuAction] : []}
      toolbar={
        isSearchable && (
          <View style={styles.toolbar}>
            <DebouncedSearchField label={t('units.search')} value={searchText} onChange={setSearchText} />
          </View>
        )
      }
    >
      <QueryContent query={unitsQuery} skeletonShape="rows">
        {renderUnits}
      </QueryContent>
      {property && sheetName && (
        <PropertySheets
          property={property}
          sheetName={sheetName}
          onOpen={setSheetName}
          onClose={() => setSheetName(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...contentColumn, paddingHorizontal: spacing.gutter, paddingBottom: 12 },
});
