import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { contentColumn, spacing } from '../../theme/layout';

/** A virtualized list with the screen's gutter and the gap between cards. Other props go to FlashList. */
export default function CardList({ onRefresh, bottomPadding = spacing.gutter, ...listProps }) {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <View style={styles.container}>
      <FlashList
        keyExtractor={getItemId}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={{ padding: spacing.gutter, paddingBottom: bottomPadding }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // The default keeps the first visible row in place, which hides a row that is added above it.
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </View>
  );
}

function getItemId(item) {
  return item.id;
}

function CardGap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flex: 1 },
  header: { paddingBottom: spacing.cardGap },
  gap: { height: spacing.cardGap },
});
