import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import EmptyState from '../common/EmptyState';

export default function CrashNotice({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ScrollView style={{ backgroundColor: colors.page }} contentContainerStyle={styles.content}>
      <EmptyState
        icon="alert-circle-outline"
        tone="red"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.restart'), onPress: onRestart }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
