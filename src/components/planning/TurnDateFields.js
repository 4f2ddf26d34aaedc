import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../theme/layout';
import DateField from '../common/DateField';
import FormField from '../common/FormField';

/** The dates of ScheduleTurnForm. `deadline` is the chosen deadline, or else the suggested one. */
export default function TurnDateFields({ form, values, deadline, plan }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = values.property;
  const fieldProps = { as: DateField, form, today };
  const hasSeveralDeadlines = plan && plan.last_deadline !== plan.first_deadline;
  const unitCount = values.units.length;
  const createRules = (message) => ({
    validate: (date, { move_out_date: moveOutDate }) => !date || date >= (moveOutDate ?? today) || message,
  });

  return (
    <>
      <View style={styles.row}>
        <FormField
          {...fieldProps}
          name="move_out_date"
          label={t('planning.moveOut')}
          value={values.move_out_date}
          rules={{ deps: ['deadline', 'lease_date'] }}
          style={styles.cell}
        />
        <FormField
          {...fieldProps}
          name="deadline"
          label={t('planning.deadline')}
          icon="flag-outline"
          value={deadline}
          isClearable={values.deadline !== null}
          hint={hasSeveralDeadlines && t('planning.lastDeadline', { date: formatDate(plan.last_deadline) })}
          rules={createRules(t('errors.deadline_before_move_out'))}
          style={styles.cell}
        />
      </View>
      <FormField
        {...fieldProps}
        name="lease_date"
        label={t('planning.moveIn')}
        icon="key-outline"
        placeholder={t('planning.optional')}
        hint={values.lease_date && unitCount > 1 && t('planning.moveInForAll', { unitCount })}
        minDate={values.move_out_date}
        isClearable
        rules={createRules(t('errors.lease_before_move_out'))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap },
  cell: { flex: 1 },
});
