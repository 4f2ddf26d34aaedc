import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useListUnitsQuery } from '../../store/api/propertyApi';
import { spacing } from '../../theme/layout';
import Banner from '../common/Banner';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import ChipField from '../common/ChipField';
import DebouncedSearchField from '../common/DebouncedSearchField';
import QueryContent from '../common/QueryContent';
import SelectField from '../common/SelectField';
import Sheet from '../common/Sheet';
import UnitPickerList from './UnitPickerList';

const MAX_UNIT_COUNT = 100;
const MAX_PROPERTY_CHIP_COUNT = 4;

export default function UnitPickerSheet({ properties, property, selectedUnits, onChange, onSelectProperty, onClose }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const unitsQuery = useListUnitsQuery(property.id);
  const [searchText, setSearchText] = useState('');
  const PropertyField = properties.length > MAX_PROPERTY_CHIP_COUNT ? SelectField : ChipField;
  const isAtLimit = selectedUnits.length >= MAX_UNIT_COUNT;

  function selectProperty(propertyId) {
    if (propertyId !== property.id) {
      onSelectProperty(properties.find(({ id }) => id === propertyId));
    }
  }

  return (
    <Sheet
      title={t('planning.units.choose')}
      subtitle={`${property.name} · ${t('planning.units.selected', { count: selectedUnits.length })}`}
      isScrollable={false}
      onClose={onClose}
      footer={
        <>
          {isAtLimit && <Banner tone="amber" message={t('planning.units.limit', { max: MAX_UNIT_COUNT })} />}
          <ButtonRow>
            {selectedUnits.length > 0 && (
              <Button variant="secondary" label={t('planning.units.clear')} onPress={() => onChange([])} />
            )}
            <Button label={t('common.done')} onPress={onClose} />
          </ButtonRow>
        </>
      }
    >
      <View style={styles.controls}>
        {properties.length > 1 && (
          <PropertyField
            label={t('common.property')}
            options={properties.map(({ id, name }) => ({ value: id, label: name }))}
            value={property.id}
            onChange={selectProperty}
          />
        )}
        <DebouncedSearchField label={t('planning.units.search')} value={searchText} onChange={setSearchText} />
      </View>
      <View style={[styles.list, { height }]}>
        <QueryContent query={unitsQuery} skeletonShape="rows">
          {({ items }) => (
            <UnitPickerList
              key={property.id}
              propertyId={property.id}
              units={items}
              selectedUnits={selectedUnits}
              searchText={searchText}
              isAtLimit={isAtLimit}
              onChange={onChange}
              onClearSearch={() => setSearchText('')}
              onClose={onClose}
            />
          )}
        </QueryContent>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.cardPadding, paddingHorizontal: spacing.gutter, paddingVertical: 4 },
  // The list starts at the window's height and shrinks to fit, so the sheet keeps its size during a search.
  list: { flexShrink: 1, overflow: 'hidden' },
});
