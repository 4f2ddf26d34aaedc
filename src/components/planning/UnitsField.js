import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Field, { useInputStyle } from '../common/Field';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import UnitPickerSheet from './UnitPickerSheet';

/** Chooses several units of one property. `value` is the array of chosen units. */
export default function UnitsField({ properties, property, value, error, onChange, onSelectProperty }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const inputStyle = useInputStyle({ hasError: Boolean(error) });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('planning.units.label');
  const text = value.length > 0 ? property.name : t('planning.units.placeholder', { property: property.name });

  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${[...value.map(({ number }) => number), text].join(', ')}`}
        onPress={() => setIsOpen(true)}
        style={[inputStyle, styles.button]}
      >
        <Icon name="search-outline" color="secondaryText" />
        <View style={styles.content}>
          {value.map((unit) => (
            <View key={unit.id} style={[styles.tag, { backgroundColor: tones.blue.tint }]}>
              <AppText variant="strong" color="blue">
                {unit.number}
              </AppText>
            </View>
          ))}
          <AppText color="secondaryText" style={styles.text}>
            {text}
          </AppText>
        </View>
      </Touchable>
      {isOpen && (
        <UnitPickerSheet
          properties={properties}
          property={property}
          selectedUnits={value}
          onChange={onChange}
          onSelectProperty={onSelectProperty}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 7 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 6, borderRadius: 8 },
  text: { flexShrink: 1 },
});
