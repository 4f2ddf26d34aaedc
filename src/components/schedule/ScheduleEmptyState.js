import { useTranslation } from 'react-i18next';

import EmptyState from '../common/EmptyState';

/** An EmptyState that blames the filter instead while `onClearFilter` is given. */
export default function ScheduleEmptyState({ onClearFilter, ...emptyStateProps }) {
  const { t } = useTranslation();

  if (!onClearFilter) {
    return <EmptyState {...emptyStateProps} />;
  }
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t('schedule.filter.noMatch')}
      action={{ variant: 'tinted', label: t('schedule.filter.clear'), onPress: onClearFilter }}
    />
  );
}
