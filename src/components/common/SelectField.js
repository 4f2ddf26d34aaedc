import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import Button from './Button';
import ButtonField from './ButtonField';
import Field, { useInputStyle } from './Field';
import Sheet from './Sheet';

/** Chooses one of `options` of `{ value, label }` with the platform's picker. */
export default function SelectField({ label, hint, error, options, value, onChange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputStyle = useInputStyle({ hasError: Boolean(error) });
  const [isOpen, setIsOpen] = useState(false);

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={value}
      onValueChange={(_value, index) => onChange(options[index].value)}
      dropdownIconColor={colors.secondaryText}
      itemStyle={{ color: colors.text }}
      style={[styles.picker, { color: colors.text, backgroundColor: colors.card }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} value={option.value} label={option.label} />
      ))}
    </Picker>
  );

  if (Platform.OS !== 'ios') {
    return (
      <Field label={label} hint={hint} error={error}>
        <View style={[inputStyle, styles.box]}>{picker}</View>
      </Field>
    );
  }

  // The iOS picker is a tall wheel, so it opens in a sheet.
  const closeSheet = () => setIsOpen(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <ButtonField label={label} hint={hint} error={error} text={selectedLabel} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title={label}
          onClose={closeSheet}
          isScrollable={false}
          footer={<Button label={t('common.done')} onPress={closeSheet} />}
        >
          {picker}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center', paddingHorizontal: 8 },
  picker: { minHeight: sizes.touchTarget, borderWidth: 0, fontSize: 16 },
});
