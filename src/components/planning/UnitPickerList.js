import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnitSearch } from '../../hooks/useUnitSearch';
import { spacing } from '../../theme/layout';
import CardList from '../common/CardList';
import Divider from '../common/Divider';
import EmptyState from '../common/EmptyState';
import ListRow from '../common/ListRow';
import OptionRow from '../common/OptionRow';
import StageBadge from '../turn/StageBadge';
import NoUnitsState from './NoUnitsState';

/** Lists the units that match `searchText`. A unit with an open turn links to it instead of being selectable. */
export default function UnitPickerList({
  propertyId,
  units,
  selectedUnits,
  searchText,
  isAtLimit,
  onChange,
  onClearSearch,
  onClose,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const activeUnits = useMemo(() => units.filter(({ archived }) => !archived), [units]);
  const matchingUnits = useUnitSearch(activeUnits, searchText);

  function openScreen(name, params) {
    onClose();
    navigation.navigate(name, params);
  }

  function renderUnit({ item: unit }) {
    const title = t('common.unit', { number: unit.number });
    const otherUnits = selectedUnits.filter(({ id }) => id !== unit.id);
    const isSelected = otherUnits.length < selectedUnits.length;

    if (unit.open_turn_id && !isSelected) {
      return (
        <ListRow
          title={title}
          titleColor="secondaryText"
          subtitle={t('planning.units.hasOpenTurn')}
          trailing={<StageBadge stage={unit.open_turn_stage} />}
          onPress={() => openScreen('TurnDetail', { turnId: unit.open_turn_id })}
        />
      );
    }
    return (
      <OptionRow
        role="checkbox"
        title={title}
        subtitle={unit.floor_plan}
        isSelected={isSelected}
        disabled={isAtLimit && !isSelected}
        onPress={() => onChange(isSelected ? otherUnits : [...selectedUnits, unit])}
      />
    );
  }

  if (activeUnits.length === 0) {
    return <NoUnitsState onAdd={() => openScreen('PropertyDetail', { propertyId })} />;
  }
  return (
    <CardList
      // A new search starts at its best match instead of at the previous scroll offset.
      key={searchText}
      data={matchingUnits}
      renderItem={renderUnit}
      ItemSeparatorComponent={Divider}
      contentContainerStyle={styles.content}
      ListEmptyComponent={
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('planning.units.noMatch')}
          action={{ variant: 'tinted', label: t('planning.units.showAll'), onPress: onClearSearch }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
