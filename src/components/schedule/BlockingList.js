import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import AppText from '../common/AppText';
import CardList from '../common/CardList';
import SectionHeader from '../common/SectionHeader';
import AtRiskCard from './AtRiskCard';
import BlockerCard from './BlockerCard';
import BlockerSheet from './BlockerSheet';
import ScheduleEmptyState from './ScheduleEmptyState';

export default function BlockingList({ blockers, onRefresh, onClearFilter }) {
  const { t } = useTranslation();
  const { formatDollars } = useFormatter();
  // The open sheet belongs to the list, so it stays open when a refetch moves or removes its card.
  const [sheetProps, setSheetProps] = useState(null);
  const { items, at_risk_items: atRiskItems, daily_loss_cents: dailyLossCents } = blockers;

  const dailyLoss = dailyLossCents !== null && (
    <AppText variant="strong" color="red">
      {t('schedule.dailyLoss', { amount: formatDollars(dailyLossCents) })}
    </AppText>
  );
  const renderers = {
    blockingHeader: () => <SectionHeader title={t('schedule.blocking.title')} trailing={dailyLoss} />,
    blocking: (blocker) => <BlockerCard blocker={blocker} onOpenSheet={setSheetProps} />,
    atRiskHeader: () => <SectionHeader title={t('schedule.blocking.atRisk', { total: atRiskItems.length })} />,
    atRisk: (blocker) => <AtRiskCard blocker={blocker} />,
  };

  return (
    <>
      <CardList
        data={[...createSectionRows('blocking', items), ...createSectionRows('atRisk', atRiskItems)]}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => renderers[row.type](row.blocker)}
        ListEmptyComponent={
          <ScheduleEmptyState
            icon="checkmark-done"
            tone="green"
            title={t('schedule.blocking.emptyTitle')}
            message={t('schedule.blocking.emptyMessage')}
            onClearFilter={onClearFilter}
          />
        }
        onRefresh={onRefresh}
      />
      {sheetProps && <BlockerSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </>
  );
}

function createSectionRows(type, blockers) {
  const rows = blockers.map((blocker) => ({ id: blocker.turn_id, type, blocker }));
  return rows.length > 0 ? [{ id: type, type: `${type}Header` }, ...rows] : [];
}
