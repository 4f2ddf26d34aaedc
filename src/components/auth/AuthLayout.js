import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { radii, spacing } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Logo from '../common/Logo';

/** The frame of the screens before a membership exists. The brand gives its room to the keyboard. */
export default function AuthLayout({ title, message, footer, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isKeyboardVisible = useIsKeyboardVisible();

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.page }]}>
      <SafeAreaView style={styles.fill}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {!isKeyboardVisible && (
            <View style={styles.brand}>
              <Logo size={76} />
              <AppText variant="display" style={styles.appName}>
                {t('common.appName')}
              </AppText>
              <AppText color="secondaryText">{t('auth.tagline')}</AppText>
            </View>
          )}
          <Card style={styles.card}>
            <View style={styles.introduction}>
              <AppText role="heading" variant="title" style={styles.centered}>
                {title}
              </AppText>
              <AppText color="secondaryText" style={styles.centered}>
                {message}
              </AppText>
            </View>
            {children}
          </Card>
          <View>{footer}</View>
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 20,
  },
  brand: { alignItems: 'center', gap: 4, marginBottom: 18 },
  appName: { marginTop: 12 },
  card: { gap: spacing.gutter, padding: 20, borderRadius: radii.summaryCard },
  introduction: { gap: 6 },
  centered: { textAlign: 'center' },
});
