import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { radii, sizes } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from './AppText';
import Touchable from './Touchable';

/** The calendar's `state` is "disabled" for days of the adjacent months too, which stay selectable here. */
export default function MonthCalendarDay({ date, state, marking = {}, minDate, maxDate, onPress }) {
  const { colors, tones } = useTheme();
  const { formatDate } = useFormatter();
  const isOutOfRange = date.dateString < minDate || date.dateString > maxDate;
  const unselectedColor = state === 'disabled' ? 'secondaryText' : 'text';

  return (
    <Touchable
      aria-label={formatDate(date.dateString, 'long')}
      accessibilityState={{ selected: Boolean(marking.selected) }}
      disabled={isOutOfRange}
      onPress={() => onPress(date)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.circle,
          marking.today && { backgroundColor: tones.blue.tint },
          marking.selected && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={state === 'disabled' ? 'body' : 'strong'}
          color={marking.selected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.4}
        >
          {date.day}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { height: sizes.touchTarget, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  circle: { width: 38, height: 38, alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
