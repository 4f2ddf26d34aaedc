import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CONDITION_TONES, CONDITIONS } from '../../config/walkChecklist';
import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

/** At a large font scale, options of this width no longer fit in one row and wrap. */
const MIN_OPTION_WIDTH = 80;

/** Rates the item that `label` names. */
export default function ConditionPicker({ label, value, onChange }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const flexBasis = MIN_OPTION_WIDTH * useWindowDimensions().fontScale;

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
            style={[styles.option, optionColors, { flexBasis }]}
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
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 2,
    borderWidth: 1.5,
    borderRadius: radii.input,
  },
  name: { flexShrink: 1, fontSize: 14, lineHeight: 17, textAlign: 'center' },
});
