import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useCreateUnitMutation, useCreateUnitRangeMutation, useUpdateUnitMutation } from '../../store/api/propertyApi';
import { spacing } from '../../theme/layout';
import { formatRentInput, parseRent } from '../../utils/rent';
import { showToast } from '../../utils/toast';
import FormField from '../common/FormField';
import SegmentedControl from '../common/SegmentedControl';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';
import RentField from './RentField';
import UnitNumberField from './UnitNumberField';

const MODES = ['single', 'range'];

/** Edits `unit`. Without it, adds one unit or a range of units to the property. */
export default function UnitFormSheet({ propertyId, unit, onClose }) {
  const { t } = useTranslation();
  const [createUnit] = useCreateUnitMutation();
  const [createUnitRange] = useCreateUnitRangeMutation();
  const [updateUnit] = useUpdateUnitMutation();
  const [mode, setMode] = useState('single');
  const isRange = mode === 'range';
  const form = useForm({
    defaultValues: {
      number: unit?.number ?? '',
      first_number: '',
      last_number: '',
      floor_plan: unit?.floor_plan ?? '',
      market_rent_cents: unit ? formatRentInput(unit.market_rent_cents) : '',
    },
  });

  const submission = useFormSubmission(form, async (values, idempotencyKey) => {
    const sharedFields = { floor_plan: values.floor_plan, market_rent_cents: parseRent(values.market_rent_cents) };
    if (isRange) {
      const data = { ...sharedFields, first_number: values.first_number, last_number: values.last_number };
      showToast(describeRangeResult(t, await createUnitRange({ propertyId, data, idempotencyKey }).unwrap()));
    } else {
      const data = { ...sharedFields, number: values.number };
      const request = unit ? updateUnit({ unitId: unit.id, data }) : createUnit({ propertyId, data, idempotencyKey });
      const { number } = await request.unwrap();
      showToast(t('units.saved', { number }));
    }
    onClose();
  });

  return (
    <Sheet
      title={unit ? t('units.edit') : t('units.add')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <SubmitButton submission={submission} label={isRange ? t('units.form.saveRange') : t('units.form.save')} />
      }
    >
      {!unit && (
        <SegmentedControl
          options={MODES.map((value) => ({ value, label: t(`units.form.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      )}
      {isRange ? (
        <View style={styles.range}>
          <UnitNumberField
            form={form}
            name="first_number"
            label={t('units.form.first')}
            placeholder="101"
            style={styles.bound}
          />
          <UnitNumberField
            form={form}
            name="last_number"
            label={t('units.form.last')}
            placeholder="124"
            style={styles.bound}
          />
        </View>
      ) : (
        <UnitNumberField form={form} name="number" label={t('units.form.number')} />
      )}
      <FormField form={form} name="floor_plan" label={t('units.form.floorPlan')} maxLength={60} />
      <RentField
        form={form}
        name="market_rent_cents"
        hint={unit?.open_turn_id ? t('units.form.openTurnHint') : t('units.form.rentHint')}
      />
    </Sheet>
  );
}

function describeRangeResult(t, result) {
  const addedText = t('units.rangeAdded', { count: result.created_count });
  return result.skipped_count > 0
    ? `${addedText} · ${t('units.rangeSkipped', { count: result.skipped_count })}`
    : addedText;
}

const styles = StyleSheet.create({
  range: { flexDirection: 'row', gap: spacing.cardGap },
  bound: { flex: 1 },
});
