import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import Field, { useInputStyle } from './Field';

/** A labelled TextInput. `onChange` receives the text. */
export default function TextField({ label, hint, error, onChange, onBlur, style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = useInputStyle({ hasError: Boolean(error), isFocused });

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <TextInput
        aria-label={label}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        style={[inputStyle, styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        {...inputProps}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, maxHeight: 180, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
});
