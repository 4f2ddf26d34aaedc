import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { spacing } from '../../theme/layout';
import { useIsMotionReduced } from '../../theme/motion';
import Chip from '../common/Chip';

const CHIP_GAP = 8;

/** One chip for each of `stages`, with the selected one kept in view. `columns` is undefined while loading. */
export default function StageChips({ stages, columns, selectedStage, onSelect }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef(null);
  const [chipWidths, setChipWidths] = useState({});

  const getChipWidth = (stage) => chipWidths[stage] ?? 0;
  const selectedChipStart = stages
    .slice(0, stages.indexOf(selectedStage))
    .reduce((start, stage) => start + getChipWidth(stage) + CHIP_GAP, spacing.gutter);
  const scrollOffset = Math.max(0, selectedChipStart - (width - getChipWidth(selectedStage)) / 2);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {stages.map((stage, index) => (
        <Chip
          key={stage}
          role="tab"
          label={t(`stages.${stage}`)}
          detail={columns?.[index].turn_count}
          isSelected={stage === selectedStage}
          onPress={() => onSelect(stage)}
          onLayout={({ nativeEvent: { layout } }) => setChipWidths((widths) => ({ ...widths, [stage]: layout.width }))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: CHIP_GAP, paddingHorizontal: spacing.gutter, paddingBottom: 6 },
});
