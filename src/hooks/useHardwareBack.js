import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's Back call `onBack` while the component is mounted, for steps outside a navigator. */
export function useHardwareBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
