import { useTranslation } from 'react-i18next';

import TemplateForm from '../../components/planning/TemplateForm';
import UnavailableFormScreen from '../../components/planning/UnavailableFormScreen';
import { useListTemplatesQuery } from '../../store/api/planningApi';

/** Edits the template `templateId`, or adds one without it. */
export default function TemplateFormScreen({ route, navigation }) {
  const { t } = useTranslation();
  const templateId = route.params?.templateId;
  const templatesQuery = useListTemplatesQuery();
  const template = templatesQuery.data?.items.find(({ id }) => id === templateId);

  if (templateId && !template) {
    return <UnavailableFormScreen title={t('templates.edit')} query={templatesQuery} />;
  }
  return <TemplateForm template={template} onDone={navigation.goBack} />;
}
