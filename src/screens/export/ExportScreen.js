import { useTranslation } from 'react-i18next';

import QueryContent from '../../components/common/QueryContent';
import Screen from '../../components/common/Screen';
import ExportForm from '../../components/export/ExportForm';
import { useGetExportOptionsQuery } from '../../store/api/exportApi';

export default function ExportScreen() {
  const { t } = useTranslation();
  const optionsQuery = useGetExportOptionsQuery();

  if (optionsQuery.data) {
    return <ExportForm options={optionsQuery.data} />;
  }
  return (
    <Screen title={t('export.title')}>
      <QueryContent query={optionsQuery} skeletonShape="rows" />
    </Screen>
  );
}
