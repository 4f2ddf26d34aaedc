import { StyleSheet, View } from 'react-native';

import { sizes } from '../../theme/layout';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import IconTile from '../common/IconTile';

/** Something that needs the manager, beside the button that deals with it. `action` holds that Button's props. */
export default function AlertCard({ icon, tone, title, detail, action }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View accessible style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        {Boolean(detail) && <AppText variant="metadata">{detail}</AppText>}
      </View>
      {action && <Button variant="tinted" style={styles.button} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', padding: 12 },
  // The texts take a shared row's free space, and a button that wraps fills its own row.
  texts: { flexGrow: 1000, flexBasis: 140 },
  button: { flexGrow: 1, minHeight: sizes.touchTarget, paddingHorizontal: 14 },
});
