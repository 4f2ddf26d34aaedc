import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Icon from '../common/Icon';

/** Marks a row that has a change in the queue. */
export default function PendingMarker() {
  const { t } = useTranslation();

  return (
    <View style={styles.marker}>
      <Icon name="cloud-upload-outline" size={14} color="secondaryText" />
      <AppText variant="metadata">{t('sync.notSent')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
