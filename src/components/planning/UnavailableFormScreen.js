import { useTranslation } from 'react-i18next';

import EmptyState from '../common/EmptyState';
import QueryContent from '../common/QueryContent';
import Screen from '../common/Screen';

/** Replaces a form while `query` loads the record to edit, or when its result lacks that record. */
export default function UnavailableFormScreen({ title, query }) {
  const { t } = useTranslation();

  return (
    <Screen isModal title={title}>
      <QueryContent query={query} skeletonShape="rows">
        {() => <EmptyState icon="lock-closed-outline" tone="neutral" title={t('errors.not_found')} />}
      </QueryContent>
    </Screen>
  );
}
