import { useTranslation } from 'react-i18next';

import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

export default function ProblemRow({ problem }) {
  const { t } = useTranslation();

  return (
    <ListRow
      accessible
      title={[t('import.row', { number: problem.row_number }), problem.sheet_name].filter(Boolean).join(' · ')}
      subtitle={t(`import.problems.${problem.code}`, { value: problem.value })}
      leading={<IconTile icon="warning" tone="amber" />}
    />
  );
}
