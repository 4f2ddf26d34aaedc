import { Fragment, useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import Touchable from '../../src/components/common/Touchable';
import { createI18n } from '../../src/i18n';
import { radii, spacing } from '../../src/theme/layout';
import { useTheme } from '../../src/theme/ThemeContext';
import DevSheet from './DevSheet';

const i18n = createI18n('en');

/** Wraps the app with a handle that stays inside the screen's right gutter and opens the development tools. */
export default function DevMenu({ services, children }) {
  const { tones } = useTheme();
  const [isHandleVisible, setIsHandleVisible] = useState(false);
  const [isOpen, setIsOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    services.settingsStorage.getItem('isDevMenuHidden').then((isHidden) => setIsHandleVisible(!isHidden));
  }, [services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Fragment key={launchCount}>{children}</Fragment>
      {isHandleVisible && (
        <Touchable aria-label="Dev menu" onPress={() => setIsOpen(true)} style={styles.handle}>
          <View style={[styles.bar, { backgroundColor: tones.violet.text }]} />
        </Touchable>
      )}
      {isOpen && (
        <I18nextProvider i18n={i18n}>
          <DevSheet
            services={services}
            onRestart={() => setLaunchCount((count) => count + 1)}
            onClose={() => setIsOpen(false)}
          />
        </I18nextProvider>
      )}
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', top: '42%', right: 0, width: spacing.gutter, height: 64, alignItems: 'flex-end' },
  bar: { flex: 1, width: 9, borderTopLeftRadius: radii.input, borderBottomLeftRadius: radii.input },
});
