import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUnitSearch } from '../../hooks/useUnitSearch';
import { spacing } from '../../theme/layout';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import FloatingButton, { FLOATING_BUTTON_CLEARANCE } from '../common/FloatingButton';
import SectionHeader from '../common/SectionHeader';
import PropertyOverview from './PropertyOverview';
import { sortArchivedLast } from './sortArchivedLast';
import UnitCard from './UnitCard';
import UnitFormSheet from './UnitFormSheet';
import UnitSheets from './UnitSheets';

/** A property's overview and units, archived ones last. A search hides the overview, to keep matches above the keyboard. */
export default function UnitList({ property, units, searchText, onClearSearch, onRefresh }) {
  const { t } = useTranslation();
  const [isAdding, setIsAdding] = useState(false);
  const [openSheet, setOpenSheet] = useState(null);
  const sortedUnits = useMemo(() => sortArchivedLast(units), [units]);
  const matchingUnits = useUnitSearch(sortedUnits, searchText);
  const hasUnits = units.length > 0;
  const addAction = { label: t('units.add'), onPress: () => setIsAdding(true) };

  const header = (
    <View style={styles.header}>
      <PropertyOverview property={property} />
      {hasUnits && <SectionHeader title={t('units.title')} />}
    </View>
  );
  const emptyState = hasUnits ? (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('units.noMatch')}
      action={{ label: t('units.showAll'), variant: 'tinted', onPress: onClearSearch }}
    />
  ) : (
    <EmptyState
      icon="home-outline"
      title={t('units.empty.title')}
      message={t('units.empty.message')}
      action={{ ...addAction, icon: 'add' }}
    />
  );

  return (
    <>
      <CardList
        // A new search starts at its best match. A reused FlashList can also throw when its data shrinks.
        key={searchText}
        data={matchingUnits}
        renderItem={({ item }) => <UnitCard unit={item} onPress={() => setOpenSheet({ name: 'menu', unit: item })} />}
        ListHeaderComponent={searchText === '' ? header : null}
        ListEmptyComponent={emptyState}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        onRefresh={onRefresh}
      />
      {hasUnits && <FloatingButton {...addAction} />}
      {isAdding && <UnitFormSheet propertyId={property.id} onClose={() => setIsAdding(false)} />}
      {openSheet && (
        <UnitSheets
          property={property}
          unit={openSheet.unit}
          sheetName={openSheet.name}
          onOpen={(name) => setOpenSheet({ ...openSheet, name })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.cardGap },
});
