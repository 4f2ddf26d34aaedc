import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/layout';
import { addDays } from '../../utils/dates';
import ChipField from '../common/ChipField';
import DateField from '../common/DateField';
import FormField from '../common/FormField';

const PERIODS = ['all', 'last30Days', 'last90Days', 'custom'];
const DAY_COUNTS = { last30Days: 30, last90Days: 90 };

/** Returns the inclusive `{ from, to }` of the form's values. An open end is null. */
export function getDateRange({ period, from, to }, today) {
  if (DAY_COUNTS[period]) {
    return { from: addDays(today, 1 - DAY_COUNTS[period]), to: today };
  }
  return period === 'custom' ? { from, to } : { from: null, to: null };
}

/** Edits the values `period`, `from` and `to` of `form`. */
export default function ExportPeriodFields({ form, today }) {
  const { t } = useTranslation();
  const [period, from, to] = useWatch({ control: form.control, name: ['period', 'from', 'to'] });
  const dateProps = {
    as: DateField,
    form,
    today,
    isClearable: true,
    placeholder: t('export.anyDate'),
    style: styles.date,
  };

  return (
    <>
      <FormField
        as={ChipField}
        form={form}
        name="period"
        label={t('export.period')}
        options={PERIODS.map((value) => ({ value, label: t(`export.periods.${value}`) }))}
      />
      {period === 'custom' && (
        <View style={styles.dates}>
          <FormField {...dateProps} name="from" label={t('export.from')} maxDate={to ?? undefined} />
          <FormField {...dateProps} name="to" label={t('export.to')} minDate={from ?? undefined} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  dates: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.cardGap },
  date: { flexGrow: 1, flexBasis: 160 },
});
