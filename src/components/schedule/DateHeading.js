import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/ThemeContext';
import { parseDate } from '../../utils/dates';
import AppText from '../common/AppText';

export default function DateHeading({ date, isHighlighted, isToday }) {
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const todayColor = isToday ? 'blue' : undefined;
  const color = isHighlighted ? 'onPrimary' : todayColor;

  return (
    <View style={[styles.heading, isHighlighted && { backgroundColor: colors.primary }]}>
      <AppText variant="metadata" color={color} maxFontSizeMultiplier={1.2}>
        {formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="cardTitle" color={color} maxFontSizeMultiplier={1.4}>
        {parseDate(date).date()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', paddingVertical: 6 },
});
