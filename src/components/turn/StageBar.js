import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OPEN_STAGES } from '../../config/turns';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';

const STEPS = [...OPEN_STAGES, 'leased'];

/** With `isCompact`, only the current stage is named. */
export default function StageBar({ stage, isCompact }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const currentIndex = STEPS.indexOf(stage);
  const reachedColor = currentIndex >= STEPS.indexOf('ready') ? tones.green.text : tones.blue.text;

  return (
    <View accessible role="img" aria-label={t('turn.stage', { stage: t(`stages.${stage}`) })} style={styles.bar}>
      {STEPS.map((step, index) => (
        <View key={step} style={styles.step}>
          <View style={[styles.segment, { backgroundColor: index <= currentIndex ? reachedColor : colors.input }]} />
          {(step === stage || !isCompact) && (
            <AppText
              variant="caption"
              color={step === stage ? 'text' : 'secondaryText'}
              numberOfLines={1}
              style={step !== stage && styles.otherLabel}
            >
              {t(`stages.${step}`)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 3 },
  step: { flexGrow: 1, flexShrink: 1, gap: 6 },
  segment: { height: 5, borderRadius: radii.round },
  otherLabel: { fontWeight: '400' },
});
