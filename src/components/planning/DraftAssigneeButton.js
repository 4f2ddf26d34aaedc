import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { preventLineBreaks } from '../../utils/lineBreaks';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import TradeTile from '../task/TradeTile';
import { useMemberName } from './useMemberName';

/** Below this window width, at a font scale of 1, the trade's name needs the tile's space. */
const MIN_WIDTH_FOR_TILE = 350;

/** A task's trade, scope, assignee and their workload. `assigneeId` is undefined until it is known. */
export default function DraftAssigneeButton({ task, assigneeId, existingTaskCount, isOverCapacity, onPress }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const assigneeName = useMemberName(assigneeId);
  const workloadTexts = [
    isOverCapacity && t('planning.task.overCapacity'),
    existingTaskCount > 0 && preventLineBreaks(t('planning.task.workload', { count: existingTaskCount })),
  ].filter(Boolean);

  return (
    <Touchable accessibilityHint={t('common.assignTo')} onPress={onPress} style={styles.button}>
      {width / fontScale >= MIN_WIDTH_FOR_TILE && <TradeTile trade={task.trade} />}
      <View style={styles.texts}>
        <AppText variant="strong">
          {t(`trades.${task.trade}`)}
          {Boolean(task.scope) && <AppText variant="metadata">{` · ${task.scope}`}</AppText>}
        </AppText>
        <AppText variant="metadata" color={assigneeId === null ? 'amber' : undefined}>
          {assigneeId === null ? t('common.unassigned') : (assigneeName ?? '—')}
        </AppText>
        {workloadTexts.length > 0 && (
          <AppText variant="metadata" color={isOverCapacity ? 'amber' : undefined}>
            {workloadTexts.join(' · ')}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingRight: 6,
    paddingVertical: 9,
  },
  texts: { flex: 1, gap: 1 },
});
