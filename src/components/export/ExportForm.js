import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFormSubmission } from '../../hooks/useFormSubmission';
import { shareExport } from '../../store/exports';
import { spacing } from '../../theme/layout';
import { buildFileName } from '../../utils/fileNames';
import AppText from '../common/AppText';
import FormField from '../common/FormField';
import Screen from '../common/Screen';
import ScrollContent from '../common/ScrollContent';
import SelectField from '../common/SelectField';
import SubmitButton from '../common/SubmitButton';
import ExportKindField from './ExportKindField';
import ExportPeriodFields, { getDateRange } from './ExportPeriodFields';

/** @param {{ options: import('../../services/apiTypes').components['schemas']['ExportOptions'] }} props */
export default function ExportForm({ options: { kinds, properties, today } }) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({ defaultValues: { kind: kinds[0], property_id: '', period: 'all', from: null, to: null } });
  const kind = useWatch({ control: form.control, name: 'kind' });
  const hasPeriod = kind !== 'units';

  const submission = useFormSubmission(form, (values) => {
    const propertyName = properties.find(({ id }) => id === values.property_id)?.name;
    return dispatch(
      shareExport({
        path: `/exports/${kind}`,
        params: {
          property_id: values.property_id,
          ...(hasPeriod && getDateRange(values, today)),
          language: i18n.language,
        },
        fileName: buildFileName([t(`export.kinds.${kind}`), propertyName, today], 'csv'),
        mimeType: 'text/csv',
      }),
    );
  });

  return (
    <Screen
      title={t('export.title')}
      footer={<SubmitButton submission={submission} icon="share-outline" label={t('export.submit')} />}
    >
      <ScrollContent gap={spacing.gutter}>
        <FormField as={ExportKindField} form={form} name="kind" kinds={kinds} />
        {properties.length > 1 && (
          <FormField
            as={SelectField}
            form={form}
            name="property_id"
            label={t('common.property')}
            options={[
              { value: '', label: t('common.allProperties') },
              ...properties.map(({ id, name }) => ({ value: id, label: name })),
            ]}
          />
        )}
        {hasPeriod && <ExportPeriodFields form={form} today={today} />}
        <AppText variant="metadata">{t('export.hint')}</AppText>
      </ScrollContent>
    </Screen>
  );
}
