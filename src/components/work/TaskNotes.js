import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotes } from '../../hooks/useNotes';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Card from '../common/Card';
import SectionHeader from '../common/SectionHeader';
import NoteRow from '../note/NoteRow';
import NoteSheet from '../note/NoteSheet';

export default function TaskNotes({ task, requestedAt }) {
  const { t } = useTranslation();
  const notes = useNotes(task.notes, { turnId: task.turn_id, taskId: task.id, requestedAt });
  const [isComposing, setIsComposing] = useState(false);

  return (
    <>
      <SectionHeader title={t('work.task.notes')} />
      <Card>
        <View>
          {notes.map((note) => (
            <NoteRow key={note.id} note={note} timeZone={task.time_zone} />
          ))}
          {notes.length === 0 && <AppText variant="metadata">{t('work.task.noNotes')}</AppText>}
        </View>
        <Button variant="tinted" icon="chatbubble" label={t('note.add')} onPress={() => setIsComposing(true)} />
      </Card>
      {isComposing && (
        <NoteSheet
          turnId={task.turn_id}
          unitNumber={task.unit_number}
          task={task}
          onClose={() => setIsComposing(false)}
        />
      )}
    </>
  );
}
