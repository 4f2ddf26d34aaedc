import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';
import QueryContent from './QueryContent';
import Screen from './Screen';

/** Replaces a record's screen while `query` loads, or when its result lacks that record. */
export default function MissingRecordScreen({ title, query, isModal = true }) {
  const { t } = useTranslation();

  return (
    <Screen isModal={isModal} title={title}>
      <QueryContent query={query} skeletonShape="rows">
        {() => <EmptyState icon="lock-closed-outline" tone="neutral" title={t('errors.not_found')} />}
      </QueryContent>
    </Screen>
  );
}
