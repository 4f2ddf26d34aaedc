import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import IconTile from '../common/IconTile';
import { describeEntry } from './entryText';

const APPEARANCES_BY_KIND = {
  note_retraction: { icon: 'trash' },
  stage_change: { icon: 'swap-horizontal', tone: 'blue' },
  task_status: { icon: 'hammer' },
  blocker: { icon: 'flag', tone: 'red' },
  schedule_edit: { icon: 'calendar' },
  walk: { icon: 'camera', tone: 'violet' },
  punch_item: { icon: 'list', tone: 'amber' },
};

const APPEARANCES_BY_CODE = {
  task_accepted: { icon: 'thumbs-up', tone: 'violet' },
  task_started: { icon: 'play', tone: 'blue' },
  task_finished: { icon: 'checkmark', tone: 'green' },
  task_declined: { icon: 'close', tone: 'red' },
  inspection_failed: { icon: 'close', tone: 'red' },
  turn_cancelled: { icon: 'close-circle', tone: 'red' },
  blocker_cleared: { icon: 'flag', tone: 'green' },
};

/** An audit entry that is not a note. */
function AuditEntryRow({ entry, getMemberName, timeZone, isLast }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { actorName, summary, details } = describeEntry(entry, { t, formatter, getMemberName });

  return (
    <View accessible style={styles.row}>
      <View style={styles.track}>
        <IconTile size={32} {...(APPEARANCES_BY_CODE[entry.code] ?? APPEARANCES_BY_KIND[entry.kind])} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.border }]} />}
      </View>
      <View style={styles.texts}>
        <AppText variant="metadata">{`${actorName} · ${formatter.formatTimestamp(entry.occurred_at, timeZone)}`}</AppText>
        <AppText variant="strong">{summary}</AppText>
        {details.map((detail) => (
          <AppText key={detail} variant="metadata">
            {detail}
          </AppText>
        ))}
        {Boolean(entry.body) && <AppText>{t('audit.quote', { text: entry.body })}</AppText>}
      </View>
    </View>
  );
}

export default memo(AuditEntryRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingTop: 6 },
  track: { alignItems: 'center', gap: 6 },
  line: { flex: 1, width: 2, borderRadius: 1 },
  texts: { flex: 1, gap: 1, paddingBottom: 12 },
});
