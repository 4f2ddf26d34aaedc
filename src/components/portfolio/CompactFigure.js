import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../theme/layout';
import AppText from '../common/AppText';
import Explainable from './Explainable';

/** The `value` of the figure `name` inside a card. */
export default function CompactFigure({ name, value, detail, color, style }) {
  const { t } = useTranslation();

  return (
    <Explainable name={name} style={[styles.figure, style]}>
      <AppText variant="label">
        {t([`portfolio.figures.${name}.shortLabel`, `portfolio.figures.${name}.label`])}
      </AppText>
      <AppText variant="cardTitle" color={color}>
        {value}
      </AppText>
      {Boolean(detail) && <AppText variant="metadata">{detail}</AppText>}
    </Explainable>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: sizes.touchTarget, gap: 2 },
});
