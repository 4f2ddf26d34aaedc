import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../../theme/layout';
import Divider from '../common/Divider';
import Sheet from '../common/Sheet';

/** Lists `items`, which are the first of `totalCount`. A FlatList lets the sheet take the height of a short list. */
export default function RowsSheet({ title, items, totalCount, renderItem, onClose }) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={title}
      subtitle={totalCount > items.length && t('import.firstOf', { shownCount: items.length, totalCount })}
      isScrollable={false}
      onClose={onClose}
    >
      <FlatList
        tabIndex={0}
        data={items}
        renderItem={renderItem}
        ItemSeparatorComponent={Divider}
        initialNumToRender={20}
        contentContainerStyle={styles.content}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
});
