import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';

export default function DateChangeRow({ icon, label, previousDate, date, changeColor = 'blue' }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const isChanged = date !== previousDate;

  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} size={28} />
      <AppText variant="strong" style={styles.label}>
        {label}
      </AppText>
      <View style={styles.dates}>
        <AppText variant="strong" color={isChanged ? changeColor : 'text'}>
          {formatDate(date)}
        </AppText>
        <AppText variant="caption">
          {isChanged ? t('turn.dates.original', { date: formatDate(previousDate) }) : t('turn.reschedule.unchanged')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  label: { flex: 1 },
  dates: { alignItems: 'flex-end' },
});
