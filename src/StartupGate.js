import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import EmptyState from './components/common/EmptyState';
import { useRefusalToasts } from './hooks/useRefusalToasts';
import { restoreState } from './store/lifecycle';
import { useTheme } from './theme/ThemeContext';

/** Keeps the splash screen until the stored session is read, and offers Retry when it cannot be. */
export default function StartupGate({ children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const [status, setStatus] = useState('restoring');
  useRefusalToasts();

  useEffect(() => {
    if (status === 'restoring') {
      dispatch(restoreState()).then(
        () => setStatus('restored'),
        () => setStatus('failed'),
      );
    } else {
      hideSplashScreen();
    }
  }, [dispatch, status]);

  if (status === 'restored') {
    return children;
  }
  return (
    <View style={[styles.page, { backgroundColor: colors.page }]}>
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle-outline"
          tone="red"
          title={t('common.startupFailed')}
          action={{ label: t('common.retry'), onPress: () => setStatus('restoring') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center' },
});
