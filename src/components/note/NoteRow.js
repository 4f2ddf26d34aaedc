import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsBefore } from '../../hooks/useIsBefore';
import { useSession } from '../../hooks/useSession';
import { radii } from '../../theme/layout';
import { useTheme } from '../../theme/ThemeContext';
import AppText from '../common/AppText';
import Avatar from '../common/Avatar';
import IconButton from '../common/IconButton';
import PendingMarker from '../sync/PendingMarker';
import RetractNoteSheet from './RetractNoteSheet';

const RETRACTION_WINDOW_MS = 10 * 60 * 1000;

/** One message of a conversation. `subject`, such as the note's trade, follows the author's name. */
export default function NoteRow({ note, timeZone, subject }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { formatTimestamp } = useFormatter();
  const isOwn = note.actor_id === useSession().userId;
  const isRecent = useIsBefore(Date.parse(note.created_at) + RETRACTION_WINDOW_MS);
  const [noteToRetract, setNoteToRetract] = useState(null);
  const authorName = isOwn ? t('common.you') : note.actor_name || t('common.formerUser');
  const details = [subject, formatTimestamp(note.occurred_at, timeZone), note.retracted && t('note.deleted')];

  return (
    <View style={styles.row}>
      <Avatar name={note.actor_name} tone={isOwn ? 'blue' : 'violet'} size={32} />
      <View style={styles.message}>
        <AppText variant="metadata">
          <AppText variant="metadata" color="text" style={styles.author}>
            {authorName}
          </AppText>
          {` · ${details.filter(Boolean).join(' · ')}`}
        </AppText>
        <View style={[styles.bubble, { backgroundColor: isOwn && !note.retracted ? tones.blue.tint : colors.input }]}>
          <AppText
            selectable
            color={note.retracted ? 'secondaryText' : 'text'}
            style={note.retracted && styles.retracted}
          >
            {note.body}
          </AppText>
        </View>
        {note.isPending && <PendingMarker />}
      </View>
      {isOwn && isRecent && !note.retracted && !note.isPending && (
        <IconButton icon="trash-outline" label={t('note.delete')} onPress={() => setNoteToRetract(note)} />
      )}
      {noteToRetract && <RetractNoteSheet note={noteToRetract} onClose={() => setNoteToRetract(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 10, paddingVertical: 6 },
  message: { flex: 1, alignItems: 'flex-start', gap: 4 },
  author: { fontWeight: '700' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: radii.card,
    borderTopLeftRadius: 4,
  },
  retracted: { textDecorationLine: 'line-through' },
});
