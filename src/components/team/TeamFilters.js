import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { contentColumn, spacing } from '../../theme/layout';
import Chip from '../common/Chip';
import SearchField from '../common/SearchField';

const FILTER_ROLES = [null, 'tech', 'vendor', 'sm', 'pm'];

/** Edits `filters` of `{ role, searchText }`. A null role means everyone. */
export default function TeamFilters({ filters, onChange }) {
  const { t } = useTranslation();

  return (
    <View style={contentColumn}>
      <View style={styles.search}>
        <SearchField
          label={t('team.search')}
          value={filters.searchText}
          onChange={(searchText) => onChange({ ...filters, searchText })}
        />
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        <View role="radiogroup" aria-label={t('team.access.role')} style={styles.chips}>
          {FILTER_ROLES.map((role) => (
            <Chip
              key={role}
              label={t(`team.groups.${role ?? 'all'}`)}
              isSelected={role === filters.role}
              onPress={() => onChange({ ...filters, role })}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter },
  chips: { flexDirection: 'row', gap: 8, paddingHorizontal: spacing.gutter, paddingVertical: 8 },
});
