import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTaskPunchActions } from '../../hooks/usePunchActions';
import { useTaskPunchItems } from '../../hooks/usePunchItems';
import Button from '../common/Button';
import PunchCheckbox from './PunchCheckbox';
import PunchDescription from './PunchDescription';

const COLLAPSED_ITEM_COUNT = 5;

/** A task's punch items as one-tap checkboxes, for its card. It renders nothing without items. */
export default function PunchChecklist({ task, requestedAt }) {
  const { t } = useTranslation();
  const items = useTaskPunchItems(task, requestedAt);
  const { toggleItem } = useTaskPunchActions(task);
  // A list reuses a card's components for other tasks, so the state names its task.
  const [expandedTaskId, setExpandedTaskId] = useState(null);

  if (items.length === 0) {
    return null;
  }

  const shownItems = expandedTaskId === task.id ? items : items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = items.length - shownItems.length;
  return (
    <View role="group" aria-label={t('punch.title')} style={styles.list}>
      {shownItems.map((item) => (
        <PunchCheckbox key={item.id} item={item} onToggle={toggleItem}>
          <PunchDescription item={item} numberOfLines={2} style={styles.description} />
        </PunchCheckbox>
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          label={t('punch.showMore', { itemCount: hiddenCount })}
          onPress={() => setExpandedTaskId(task.id)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -4 },
  description: { flex: 1, paddingVertical: 4 },
});
