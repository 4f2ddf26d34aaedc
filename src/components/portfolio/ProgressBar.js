import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';

/** A bar filled to `ratio`, with an optional tick at `markerRatio`. Both are from 0 to 1. */
export default function ProgressBar({ ratio, markerRatio, tone }) {
  const { colors, tones } = useTheme();

  return (
    <View style={[styles.track, { backgroundColor: colors.input }]}>
      <View style={[styles.fill, { width: `${Math.min(ratio, 1) * 100}%`, backgroundColor: tones[tone].text }]} />
      {markerRatio !== undefined && (
        <View style={[styles.marker, { left: `${markerRatio * 100}%`, backgroundColor: colors.text }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 8, borderRadius: radii.round },
  fill: { height: 8, borderRadius: radii.round },
  marker: { position: 'absolute', top: -4, width: 2, height: 16 },
});
