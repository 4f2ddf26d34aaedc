import { useTranslation } from 'react-i18next';

import MissingRecordScreen from '../../components/common/MissingRecordScreen';
import TemplateForm from '../../components/planning/TemplateForm';
import { useListTemplatesQuery } from '../../store/api/planningApi';

/** Edits the template `templateId`, or adds one without it. */
export default function TemplateFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const templatesQuery = useListTemplatesQuery();
  const template = templatesQuery.data?.items.find(({ id }) => id === templateId);

  if (templateId && !template) {
    return <MissingRecordScreen title={t('templates.edit')} query={templatesQuery} />;
  }
  return <TemplateForm template={template} onDone={navigation.goBack} />;
}
