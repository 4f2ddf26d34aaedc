import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';

/** Shows one due date, or the range from `firstDate` to `lastDate` when they differ. */
export default function DueDateButton({ label, firstDate, lastDate, hasError, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { colors, tones } = useTheme();

  function formatDates() {
    if (!firstDate) {
      return t('planning.task.date');
    }
    return firstDate === lastDate
      ? formatDate(firstDate)
      : `${formatDate(firstDate, 'short')} – ${formatDate(lastDate, 'short')}`;
  }

  return (
    <Touchable aria-label={`${label}: ${formatDates()}`} onPress={onPress} style={styles.touchTarget}>
      <View style={[styles.pill, { backgroundColor: hasError ? tones.red.tint : colors.input }]}>
        <AppText variant="metadata" color={hasError ? 'red' : 'text'} style={styles.text}>
          {formatDates()}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { maxWidth: '42%', minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: 4 },
  pill: { paddingHorizontal: 10, paddingVertical: 9, borderRadius: radii.input },
  text: { fontWeight: '600', textAlign: 'center' },
});
