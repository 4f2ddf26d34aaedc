import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Field, { useInputStyle } from './Field';

const PREFIX_WIDTH = 28;

/** A labelled TextInput. `onChange` receives the text. A multiline one grows, unless it is `scrollEnabled`. */
export default function TextField({
  label,
  hint,
  error,
  prefix,
  onChange,
  onBlur,
  scrollEnabled = false,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputStyle = useInputStyle({ hasError: Boolean(error), isFocused });

  return (
    <Field label={label} hint={hint} error={error} style={style}>
      <View>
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
          // iOS keeps a multiline input above the keyboard only when the input does not scroll by itself.
          scrollEnabled={scrollEnabled}
          style={[
            inputStyle,
            styles.input,
            prefix && styles.prefixed,
            inputProps.multiline && styles.multiline,
            scrollEnabled && styles.scrollable,
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {prefix && (
          <View aria-hidden style={styles.prefix}>
            <AppText color="secondaryText">{prefix}</AppText>
          </View>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
  multiline: { minHeight: 88, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' },
  scrollable: { maxHeight: 180 },
  prefixed: { paddingLeft: PREFIX_WIDTH },
  prefix: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: PREFIX_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 6,
    pointerEvents: 'none',
  },
});
