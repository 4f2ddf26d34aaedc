import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Banner from '../../components/common/Banner';
import Button from '../../components/common/Button';
import CardList from '../../components/common/CardList';
import ConfirmSheet from '../../components/common/ConfirmSheet';
import EmptyState from '../../components/common/EmptyState';
import Screen from '../../components/common/Screen';
import SectionHeader from '../../components/common/SectionHeader';
import MutationCard from '../../components/sync/MutationCard';
import { buildMutationRows } from '../../components/sync/mutationRows';
import { selectIsOnline } from '../../store/slices/connectionSlice';
import { dismissMutation, replayQueue, selectPendingCount, selectUserMutations } from '../../store/slices/queueSlice';

export default function SyncScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const pendingCount = useSelector(selectPendingCount);
  const mutations = useSelector(selectUserMutations);
  const rows = useMemo(() => buildMutationRows(mutations), [mutations]);
  const [mutationsToDismiss, setMutationsToDismiss] = useState(null);

  function renderRow({ item }) {
    if (item.mutations) {
      return <MutationCard mutations={item.mutations} onDismiss={() => setMutationsToDismiss(item.mutations)} />;
    }
    const { id: state, sectionMutations } = item;
    const dismissAll = { label: t('sync.dismiss.all'), onPress: () => setMutationsToDismiss(sectionMutations) };
    return (
      <SectionHeader
        title={`${t(`sync.sections.${state}`)} · ${sectionMutations.length}`}
        action={state === 'rejected' && sectionMutations.length > 1 && dismissAll}
      />
    );
  }

  return (
    <Screen
      title={t('sync.title')}
      hasSyncPill={false}
      footer={
        pendingCount > 0 && <Button icon="refresh" label={t('sync.sendNow')} onPress={() => dispatch(replayQueue())} />
      }
    >
      <CardList
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => (row.mutations ? 'card' : 'header')}
        ListHeaderComponent={isOnline ? null : <Banner icon="cloud-offline" message={t('sync.offline')} />}
        ListEmptyComponent={
          <EmptyState
            icon="cloud-done-outline"
            tone="green"
            title={t('sync.empty.title')}
            message={t('sync.empty.message')}
          />
        }
      />
      {mutationsToDismiss && (
        <ConfirmSheet
          title={t('sync.dismiss.title', { count: mutationsToDismiss.length })}
          message={t('sync.dismiss.message')}
          confirmLabel={t('sync.dismiss.confirm', { count: mutationsToDismiss.length })}
          isDestructive
          isQueued
          onConfirm={() => Promise.all(mutationsToDismiss.map(({ id }) => dispatch(dismissMutation(id))))}
          onClose={() => setMutationsToDismiss(null)}
        />
      )}
    </Screen>
  );
}
