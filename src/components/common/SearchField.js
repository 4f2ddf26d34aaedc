import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Icon from './Icon';
import IconButton from './IconButton';

export default function SearchField({ label, value, onChange, ...inputProps }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();

  return (
    <View style={[styles.box, { backgroundColor: colors.input }]}>
      <Icon name="search-outline" color="secondaryText" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChange}
        maxLength={40}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
        {...inputProps}
      />
      {value !== '' && <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingLeft: 12, borderRadius: radii.input },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, fontSize: 16, outlineWidth: 0, outlineStyle: 'solid' },
});
