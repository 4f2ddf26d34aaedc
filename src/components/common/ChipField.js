import { StyleSheet, View } from 'react-native';

import Chip from './Chip';
import Field from './Field';

/** Chooses among `options` of `{ value, label }`. With `isMultiple`, `value` is an array. */
export default function ChipField({ label, hint, error, options, value, onChange, isMultiple = false }) {
  const selectedValues = isMultiple ? value : [value];

  function selectOption(optionValue) {
    if (!isMultiple) {
      onChange(optionValue);
    } else if (value.includes(optionValue)) {
      onChange(value.filter((selectedValue) => selectedValue !== optionValue));
    } else {
      onChange([...value, optionValue]);
    }
  }

  return (
    <Field label={label} hint={hint} error={error}>
      <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => selectOption(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginVertical: -4 },
});
