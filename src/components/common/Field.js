import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';

/** Puts a label above an input, and its error or hint below. */
export default function Field({ label, hint, error, style, children }) {
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {Boolean(error) && (
        <AppText role="alert" variant="metadata" color="red">
          {error}
        </AppText>
      )}
      {Boolean(hint) && !error && <AppText variant="metadata">{hint}</AppText>}
    </View>
  );
}

/** Returns the style of an input's box. */
export function useInputStyle({ hasError, isFocused }) {
  const { colors, tones } = useTheme();
  const borderColor = isFocused ? colors.primary : colors.border;
  return [styles.input, { backgroundColor: colors.card, borderColor: hasError ? tones.red.text : borderColor }];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { minHeight: sizes.control, paddingHorizontal: 12, borderWidth: 1, borderRadius: radii.input },
});
