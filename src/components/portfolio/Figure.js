import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Explainable from './Explainable';

/** A tile with the `value` of the figure `name`, on the tint of `tone` or on a card. */
export default function Figure({ name, value, detail, tone }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const tint = tones[tone]?.tint;

  return (
    <Explainable
      name={name}
      style={[styles.tile, { backgroundColor: tint ?? colors.card, borderColor: tint ?? colors.border }]}
    >
      <AppText variant="display" color={tone} style={styles.value}>
        {value}
      </AppText>
      <AppText variant="metadata" color={tone ?? 'text'} style={styles.label}>
        {t(`portfolio.figures.${name}.label`)}
      </AppText>
      {Boolean(detail) && <AppText variant="metadata">{detail}</AppText>}
    </Explainable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '24%',
    maxWidth: '100%',
    paddingHorizontal: 11,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  value: { fontSize: 24, lineHeight: 30 },
  label: { fontWeight: '600' },
});
