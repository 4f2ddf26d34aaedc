import { useEffect, useRef } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/layout';
import BoardColumn, { COLUMN_PADDING } from './BoardColumn';

const MIN_COLUMN_WIDTH = 320;
const EDGE_PADDING = spacing.gutter - COLUMN_PADDING;
const NEXT_COLUMN_VISIBLE_WIDTH = 26;

/** Pages sideways through `columns`, with as many side by side as fit and the next one showing at the edge. */
export default function BoardColumns({ columns, selectedStage, onSelect, onRefresh }) {
  const insets = useSafeAreaInsets();
  const width = useWindowDimensions().width - insets.left - insets.right;
  const visibleCount = Math.min(columns.length, Math.max(1, Math.floor(width / MIN_COLUMN_WIDTH)));
  const endPadding = visibleCount < columns.length ? NEXT_COLUMN_VISIBLE_WIDTH : EDGE_PADDING;
  const columnWidth = (width - EDGE_PADDING - endPadding) / visibleCount;

  const clampIndex = (index) => Math.max(0, Math.min(index, columns.length - visibleCount));
  const firstVisibleIndex = clampIndex(columns.findIndex(({ stage }) => stage === selectedStage));
  const scrollViewRef = useRef(null);
  const scrolledIndexRef = useRef(firstVisibleIndex);

  // A selection that came from a swipe is already in view, and scrolling to it would interrupt the gesture.
  useEffect(() => {
    if (scrolledIndexRef.current !== firstVisibleIndex) {
      scrolledIndexRef.current = firstVisibleIndex;
      scrollViewRef.current.scrollTo({ x: firstVisibleIndex * columnWidth, animated: false });
    }
  }, [firstVisibleIndex, columnWidth]);

  function handleScroll({ nativeEvent }) {
    const index = clampIndex(Math.round(nativeEvent.contentOffset.x / columnWidth));
    if (index !== scrolledIndexRef.current) {
      scrolledIndexRef.current = index;
      onSelect(columns[index].stage);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      snapToInterval={columnWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      directionalLockEnabled
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={handleScroll}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollTo({ x: firstVisibleIndex * columnWidth, animated: false })
      }
      contentContainerStyle={{ paddingLeft: EDGE_PADDING, paddingRight: endPadding }}
    >
      {columns.map((column, index) => (
        <BoardColumn
          key={column.stage}
          column={column}
          width={columnWidth}
          isInView={index >= firstVisibleIndex && index < firstVisibleIndex + visibleCount}
          onRefresh={onRefresh}
        />
      ))}
    </ScrollView>
  );
}
