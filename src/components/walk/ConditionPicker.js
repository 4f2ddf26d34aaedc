import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONDITION_TONES, CONDITIONS } from '../../config/walkChecklist';
import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** Rates the item that `label` names. */
export default function ConditionPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {CONDITIONS.map((condition) => {
        const isSelected = condition === value;
        const tone = CONDITION_TONES[condition];
        const name = t(`walk.conditions.${condition}`);
        const optionColors = isSelected
          ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].text }
          : { backgroundColor: colors.input, borderColor: colors.input };
        return (
          <Touchable
            key={condition}
            role="radio"
            aria-label={`${label}: ${name}`}
            aria-checked={isSelected}
            onPress={() => onChange(condition)}
            style={[styles.option, optionColors]}
          >
            {isSelected && <Icon name="checkmark" size={15} color={tone} />}
            <AppText variant="strong" color={isSelected ? tone : 'text'} style={styles.name}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    minWidth: '24%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 4,
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
  name: { fontSize: 14 },
});
