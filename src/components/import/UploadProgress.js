import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';

/** Shows `progress` from 0 to 1, and then `processingLabel` while the server works. Null hides it. */
export default function UploadProgress({ progress, processingLabel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (progress === null) {
    return null;
  }

  const percent = Math.round(progress * 100);
  const label = progress < 1 ? t('import.uploading', { percent }) : processingLabel;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.container}
    >
      <AppText variant="metadata">{label}</AppText>
      <View style={[styles.bar, { backgroundColor: colors.input }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  bar: { height: 6, borderRadius: radii.round },
});
