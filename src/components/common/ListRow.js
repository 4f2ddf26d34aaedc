import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row of a ListGroup or a sheet. With `onPress` and no `trailing` element it shows a chevron. */
export default function ListRow({ title, titleColor, subtitle, leading, trailing, onPress, ...containerProps }) {
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress && (() => onPress())} style={styles.row} {...containerProps}>
      {leading}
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
