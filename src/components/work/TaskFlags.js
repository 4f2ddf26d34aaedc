import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Badge from '../common/Badge';
import { listTaskFlags } from './taskText';

export default function TaskFlags({ task }) {
  const { t } = useTranslation();
  const flags = listTaskFlags(t, task);

  if (flags.length === 0) {
    return null;
  }
  return (
    <View style={styles.flags}>
      {flags.map((flag) => (
        <Badge key={flag.icon} {...flag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  flags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
