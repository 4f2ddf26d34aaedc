import { useLayoutEffect, useMemo, useState } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { createPagerGesture } from './pagerGesture';
import PhotoImage from './PhotoImage';

/** Shows the photo at `index`. A swipe moves to a neighbour, and a pinch or a double tap zooms. */
export default function PhotoPager({ photos, index, onIndexChange }) {
  const { width } = useWindowDimensions();
  const [height, setHeight] = useState(0);
  const [pagesOffset] = useState(() => new Animated.Value(-index * width));
  const aspectRatio = photos[index].width / photos[index].height;
  const pageCount = photos.length;
  const { gesture, zoomTransform, settlePages } = useMemo(
    () => createPagerGesture({ width, height, aspectRatio, index, pageCount, pagesOffset, onIndexChange }),
    [width, height, aspectRatio, index, pageCount, pagesOffset, onIndexChange],
  );
  useLayoutEffect(settlePages, [settlePages]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX: pagesOffset }] }]}>
          {photos.map(
            (photo, pageIndex) =>
              Math.abs(pageIndex - index) <= 1 && (
                <Animated.View
                  key={photo.id}
                  aria-hidden={pageIndex !== index}
                  style={[
                    styles.page,
                    { left: pageIndex * width, width },
                    pageIndex === index && { transform: zoomTransform },
                  ]}
                >
                  <PhotoImage photo={photo} variant="file" />
                </Animated.View>
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', top: 0, bottom: 0 },
});
