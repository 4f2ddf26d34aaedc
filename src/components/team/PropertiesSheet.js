import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import OptionRow from '../common/OptionRow';
import SearchField from '../common/SearchField';
import Sheet from '../common/Sheet';

const MIN_SEARCHABLE_COUNT = 9;

export default function PropertiesSheet({ properties, value, onChange, onClose }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const matches = properties.filter(({ name }) => name.toLowerCase().includes(searchText.trim().toLowerCase()));
  const matchIds = matches.map(({ id }) => id);
  const areAllSelected = (ids) => ids.every((id) => value.includes(id));

  function toggleProperties(ids) {
    const otherIds = value.filter((id) => !ids.includes(id));
    onChange(areAllSelected(ids) ? otherIds : [...otherIds, ...ids]);
  }

  return (
    <Sheet
      title={t('team.access.properties')}
      isScrollable={false}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={areAllSelected(matchIds) ? t('team.access.selectNone') : t('team.access.selectAll')}
            disabled={matches.length === 0}
            onPress={() => toggleProperties(matchIds)}
          />
          <Button label={t('common.done')} onPress={onClose} />
        </ButtonRow>
      }
    >
      {properties.length >= MIN_SEARCHABLE_COUNT && (
        <View style={styles.gutter}>
          <SearchField label={t('team.access.searchProperties')} value={searchText} onChange={setSearchText} />
        </View>
      )}
      <FlatList
        data={matches}
        renderItem={({ item }) => (
          <OptionRow
            role="checkbox"
            title={item.name}
            subtitle={item.address}
            isSelected={value.includes(item.id)}
            onPress={() => toggleProperties([item.id])}
          />
        )}
        ListEmptyComponent={<AppText color="secondaryText">{t('team.access.noProperties')}</AppText>}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.gutter}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.gutter },
});
