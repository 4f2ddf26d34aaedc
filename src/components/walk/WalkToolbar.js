import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { contentColumn, radii, spacing } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/motion';
import { useTheme } from '../../theme/ThemeContext';
import { getProgress } from '../../utils/walkDraft';
import { getRoomLabel } from '../../utils/walkRooms';
import AppText from '../common/AppText';
import Chip from '../common/Chip';
import Icon from '../common/Icon';

/** Leaves the previous room's chip in view. */
const CURRENT_CHIP_OFFSET = 120;

/** The walk's progress and its rooms. */
export default function WalkToolbar({ draft, isSaved, onOpenRoom }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef(null);
  const { checkedCount, itemCount } = getProgress(draft);
  const progressText = t('walk.progress', { checkedCount, itemCount });

  // A chip gains its count when its room opens, so that always causes a layout event.
  function handleChipLayout(room, { x }) {
    if (room === draft.currentRoom) {
      scrollViewRef.current?.scrollTo({ x: Math.max(0, x - CURRENT_CHIP_OFFSET), animated: !isMotionReduced });
    }
  }

  return (
    <View style={styles.toolbar}>
      <View style={styles.status}>
        <AppText variant="metadata" style={styles.count}>
          {progressText}
        </AppText>
        {isSaved && <Icon name="checkmark-circle" size={15} color="green" />}
        {isSaved && <AppText variant="metadata">{t('walk.savedLocally')}</AppText>}
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.input }]}>
        <View
          style={[styles.bar, { width: `${(checkedCount / itemCount) * 100}%`, backgroundColor: colors.primary }]}
        />
      </View>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View role="tablist" style={styles.rooms}>
          {draft.rooms.map((room) => {
            const isCurrent = room === draft.currentRoom;
            const progress = getProgress(draft, [room]);
            const label = getRoomLabel(t, room);
            return (
              <Chip
                key={room}
                role="tab"
                aria-label={isCurrent ? undefined : `${label}, ${t('walk.progress', progress)}`}
                label={label}
                detail={isCurrent ? `${progress.checkedCount}/${progress.itemCount}` : undefined}
                icon={!isCurrent && progress.checkedCount === progress.itemCount ? 'checkmark' : undefined}
                isSelected={isCurrent}
                onPress={() => onOpenRoom(room)}
                onLayout={(event) => handleChipLayout(room, event.nativeEvent.layout)}
              />
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { ...contentColumn, gap: 7, paddingBottom: 7 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4, paddingHorizontal: spacing.gutter },
  count: { flexGrow: 1 },
  track: { height: 5, marginHorizontal: spacing.gutter, borderRadius: radii.round },
  bar: { flex: 1, borderRadius: radii.round },
  rooms: { flexDirection: 'row', gap: 8, paddingHorizontal: spacing.gutter },
});
