import { useTranslation } from 'react-i18next';

import EmptyState from '../common/EmptyState';
import ScrollContent from '../common/ScrollContent';
import SetupChecklist from '../setup/SetupChecklist';

export default function EmptyBoard({ isFiltered, scheduleAction, onClearFilters, onRefresh }) {
  const { t } = useTranslation();

  return (
    <ScrollContent onRefresh={onRefresh}>
      {isFiltered ? (
        <EmptyState
          icon="search-outline"
          tone="neutral"
          title={t('board.noMatch.title')}
          message={t('board.noMatch.message')}
          action={{ label: t('board.filters.clear'), variant: 'tinted', onPress: onClearFilters }}
        />
      ) : (
        <>
          <EmptyState
            icon="albums-outline"
            title={t('board.empty.title')}
            message={t('board.empty.message')}
            action={{ ...scheduleAction, icon: 'add' }}
          />
          <SetupChecklist />
        </>
      )}
    </ScrollContent>
  );
}
