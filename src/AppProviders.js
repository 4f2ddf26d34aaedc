import { useLocales } from 'expo-localization';
import { useEffect, useMemo, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import ToastHost from './components/common/ToastHost';
import { ServicesContext } from './hooks/useServices';
import { createI18n, LANGUAGES } from './i18n';
import StartupGate from './StartupGate';
import { createStore } from './store';
import { startSynchronization } from './store/lifecycle';
import { selectSettings } from './store/slices/settingsSlice';
import { darkTheme, lightTheme } from './theme/colors';
import { ThemeContext } from './theme/ThemeContext';

/** Provides `services`, the store, the theme and the language, and renders `children` once the session is restored. */
export default function AppProviders({ services, children }) {
  const [store] = useState(() => createStore(services));
  useEffect(() => store.dispatch(startSynchronization()), [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <Provider store={store}>
            <SettingsProvider>
              <StartupGate>{children}</StartupGate>
              <ToastHost />
            </SettingsProvider>
          </Provider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function SettingsProvider({ children }) {
  const settings = useSelector(selectSettings);
  const systemTheme = useColorScheme();
  const systemLanguages = useLocales().map((locale) => locale.languageCode);
  const themeName = settings.theme === 'system' ? systemTheme : settings.theme;
  const language = [settings.language, ...systemLanguages].find((code) => LANGUAGES.includes(code)) ?? 'en';
  const i18n = useMemo(() => createI18n(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeContext value={themeName === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
