import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { contentColumn, radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Card from './Card';

const TITLE_WIDTHS = ['45%', '60%', '38%', '52%'];

/**
 * Stands in for content on its first load. `shape` is cards, rows, summary (a summary card above rows), or
 * inline (bare rows, for a parent that has its own padding).
 */
export default function Skeleton({ shape = 'cards' }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useTheme().colors.border };
  const isInline = shape === 'inline';
  const Item = isInline ? View : Card;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.container, isInline && styles.inline]}
    >
      {shape === 'summary' && <View style={[styles.summary, fill]} />}
      {TITLE_WIDTHS.map((width) => (
        <Item key={width}>
          <View style={styles.row}>
            {shape !== 'cards' && <View style={[styles.tile, fill]} />}
            <View style={styles.lines}>
              <View style={[styles.titleLine, fill, { width }]} />
              <View style={[styles.detailLine, fill]} />
            </View>
          </View>
          {shape === 'cards' && <View style={[styles.block, fill]} />}
        </Item>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...contentColumn, flexShrink: 1, gap: spacing.cardGap, padding: spacing.gutter, overflow: 'hidden' },
  inline: { gap: 20, paddingHorizontal: 0 },
  summary: { height: 200, borderRadius: radii.summaryCard },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  tile: { width: 36, height: 36, borderRadius: radii.input },
  lines: { flex: 1, gap: 8 },
  titleLine: { height: 16, borderRadius: radii.badge },
  detailLine: { width: '75%', height: 11, borderRadius: radii.badge, opacity: 0.6 },
  block: { height: 44, marginTop: 4, borderRadius: radii.input, opacity: 0.5 },
});
