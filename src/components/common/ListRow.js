import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** Above this font scale, the text needs the width of the decorative `leading` element. */
const MAX_LEADING_FONT_SCALE = 1.5;

/** A row of a ListGroup or a sheet. With `onPress` and no `trailing` element it shows a chevron. */
export default function ListRow({ title, titleColor, subtitle, leading, trailing, onPress, ...containerProps }) {
  const { fontScale } = useWindowDimensions();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress && (() => onPress())} style={styles.row} {...containerProps}>
      {fontScale <= MAX_LEADING_FONT_SCALE && leading}
      <View style={styles.texts}>
        <AppText variant="strong" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && <AppText variant="metadata">{subtitle}</AppText>}
      </View>
      {trailing === undefined && onPress ? <Icon name="chevron-forward" size={18} color="secondaryText" /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  texts: { flex: 1, gap: 1 },
});
