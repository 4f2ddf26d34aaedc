import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import { describeBlocker } from '../turn/turnText';

export default function BlockerFlag({ turn }) {
  const { t } = useTranslation();
  const { tones } = useTheme();

  return (
    <View style={[styles.flag, { backgroundColor: tones.red.tint }]}>
      <Icon name="flag" size={15} color="red" />
      <AppText variant="metadata" color="red" numberOfLines={2} style={styles.text}>
        {describeBlocker(turn, t)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  flag: { flexDirection: 'row', alignItems: 'center', gap: 6, padding: 8, borderRadius: radii.badge },
  text: { flex: 1, fontWeight: '600' },
});
