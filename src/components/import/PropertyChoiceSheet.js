import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { useListPropertiesQuery } from '../../store/api/propertyApi';
import FormField from '../common/FormField';
import OptionRow from '../common/OptionRow';
import QueryContent from '../common/QueryContent';
import Sheet from '../common/Sheet';
import SubmitButton from '../common/SubmitButton';

export default function PropertyChoiceSheet({ group, onChoose, onClose }) {
  const { t } = useTranslation();
  const propertiesQuery = useListPropertiesQuery();
  const [propertyId, setPropertyId] = useState(group.property_id);
  const form = useForm({ defaultValues: { property_name: group.property_id ? '' : group.property_name } });
  const submission = useFormSubmission(form, async (values) => {
    await onChoose({ name: group.name, ...(propertyId ? { property_id: propertyId } : values) });
    onClose();
  });
  const renderOption = ({ id, name }) => (
    <OptionRow key={id} title={name} isSelected={id === propertyId} onPress={() => setPropertyId(id)} />
  );

  return (
    <Sheet
      title={t('import.properties.choose')}
      subtitle={t('properties.unitCount', { count: group.unit_count })}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<SubmitButton submission={submission} label={t('import.properties.submit')} />}
    >
      <View role="radiogroup" aria-label={t('common.property')}>
        {renderOption({ id: null, name: t('import.properties.new') })}
        {!propertyId && (
          <FormField
            form={form}
            name="property_name"
            label={t('properties.form.name')}
            isRequired
            maxLength={100}
            autoCapitalize="words"
          />
        )}
        <QueryContent query={propertiesQuery} skeletonShape="inline">
          {({ items }) => items.filter(({ archived }) => !archived).map(renderOption)}
        </QueryContent>
      </View>
    </Sheet>
  );
}
