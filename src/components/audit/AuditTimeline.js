import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useMembers } from '../../hooks/useMembers';
import { useNotes } from '../../hooks/useNotes';
import { useListAuditEntriesInfiniteQuery } from '../../store/api/turnApi';
import Card from '../common/Card';
import NextPageButton from '../common/NextPageButton';
import QueryContent from '../common/QueryContent';
import NoteRow from '../note/NoteRow';
import AuditEntryRow from './AuditEntryRow';

/** The audit trail of `turn`, newest first. Queued notes show even when the trail cannot be loaded. */
export default function AuditTimeline({ turn }) {
  const { t } = useTranslation();
  const auditQuery = useListAuditEntriesInfiniteQuery(turn.id);
  const { getMemberName } = useMembers();
  const pages = auditQuery.currentData?.pages;
  const serverEntries = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  const entries = useNotes(serverEntries, { turnId: turn.id, requestedAt: pages?.[0].requestedAt ?? 0 });
  const queuedNotes = entries.slice(serverEntries.length).reverse();

  function renderEntry(entry) {
    if (entry.kind !== 'note') {
      const isLast = entry === serverEntries.at(-1);
      return (
        <AuditEntryRow
          key={entry.id}
          entry={entry}
          getMemberName={getMemberName}
          timeZone={turn.time_zone}
          isLast={isLast}
        />
      );
    }
    const task = turn.tasks.find(({ id }) => id === entry.task_id);
    return (
      <NoteRow key={entry.id} note={entry} timeZone={turn.time_zone} subject={task && t(`trades.${task.trade}`)} />
    );
  }

  return (
    <Card style={styles.card}>
      {queuedNotes.map(renderEntry)}
      <QueryContent query={auditQuery} skeletonShape="inline">
        {() => serverEntries.map(renderEntry)}
      </QueryContent>
      <NextPageButton query={auditQuery} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 8 },
});
