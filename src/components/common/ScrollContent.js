import { ScrollView, StyleSheet } from 'react-native';

import { useRefreshControl } from '../../hooks/useRefreshControl';
import { contentColumn, spacing } from '../../theme/layout';

/** A screen's scrolling column, for content of bounded length. Forms pass a larger `gap`. */
export default function ScrollContent({ onRefresh, gap = spacing.cardGap, ...scrollViewProps }) {
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <ScrollView
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, padding: spacing.gutter },
});
