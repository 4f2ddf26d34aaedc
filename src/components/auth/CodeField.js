import { StyleSheet, TextInput, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Field from '../common/Field';

export const CODE_LENGTH = 6;

/** Draws one box per digit under a transparent input, so that paste and one-time-code autofill work. */
export default function CodeField({ ref, label, error, value, onChange }) {
  const { colors } = useTheme();

  return (
    <Field error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.input, borderColor: index === value.length ? colors.primary : colors.input },
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: 6 },
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.input,
  },
  // iOS delivers no touches to a view whose opacity is below 0.01.
  input: { color: 'transparent', opacity: 0.02 },
});
