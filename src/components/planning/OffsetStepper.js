import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../common/AppText';
import Field from '../common/Field';
import IconButton from '../common/IconButton';

const MAX_OFFSET = 60;

/** Chooses the number of working days from move-out to a task's due date. */
export default function OffsetStepper({ value, onChange }) {
  const { t } = useTranslation();

  return (
    <Field label={t('templates.due')}>
      <View style={styles.row}>
        <IconButton
          variant="filled"
          icon="remove"
          label={t('templates.earlier')}
          disabled={value === 0}
          onPress={() => onChange(value - 1)}
        />
        <AppText aria-live="polite" variant="strong" style={styles.value}>
          {t('templates.offset', { count: value })}
        </AppText>
        <IconButton
          variant="filled"
          icon="add"
          label={t('templates.later')}
          disabled={value === MAX_OFFSET}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  value: { flex: 1, textAlign: 'center' },
});
