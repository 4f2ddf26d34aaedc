import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TAP_MAX_DISTANCE = 12;
const SETTLE_DURATION_MS = 200;
const FLING_PROJECTION_SECONDS = 0.2;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/**
 * Returns the gesture for the page at `index` of a viewport of `width` by `height`. A drag moves the photo
 * while it is zoomed, and otherwise `pagesOffset`. `settlePages` slides that offset to the page.
 */
export function createPagerGesture({ width, height, aspectRatio, index, pageCount, pagesOffset, onIndexChange }) {
  const photoWidth = Math.min(width, height * aspectRatio);
  const photoHeight = photoWidth / aspectRatio;
  const animatedScale = new Animated.Value(1);
  const animatedOffset = new Animated.ValueXY();
  let scale = 1;
  let offset = { x: 0, y: 0 };

  function movePhoto(x, y) {
    const maxX = Math.max(0, (photoWidth * scale - width) / 2);
    const maxY = Math.max(0, (photoHeight * scale - height) / 2);
    offset = { x: clampValue(x, -maxX, maxX), y: clampValue(y, -maxY, maxY) };
    animatedOffset.setValue(offset);
  }

  /** Keeps the point at `focalX` and `focalY` still. */
  function zoomPhoto(requestedScale, focalX, focalY) {
    const previousScale = scale;
    scale = clampValue(requestedScale, 1, MAX_SCALE);
    animatedScale.setValue(scale);
    const ratio = scale / previousScale;
    const x = focalX - width / 2;
    const y = focalY - height / 2;
    movePhoto(x + (offset.x - x) * ratio, y + (offset.y - y) * ratio);
  }

  function settlePages() {
    const animation = { toValue: -index * width, duration: SETTLE_DURATION_MS, useNativeDriver: true };
    Animated.timing(pagesOffset, animation).start();
  }

  function handleDrag({ translationX, changeX, changeY }) {
    if (scale > 1) {
      movePhoto(offset.x + changeX, offset.y + changeY);
    } else {
      pagesOffset.setValue(translationX - index * width);
    }
  }

  function handleDragEnd({ translationX, velocityX }, isCompleted) {
    const distance = translationX + velocityX * FLING_PROJECTION_SECONDS;
    const nextIndex = clampValue(index - Math.sign(distance), 0, pageCount - 1);
    if (isCompleted && scale === 1 && nextIndex !== index && Math.abs(distance) > width / 3) {
      onIndexChange(nextIndex);
    } else {
      settlePages();
    }
  }

  return {
    gesture: composeGesture({
      onDrag: handleDrag,
      onDragEnd: handleDragEnd,
      onPinch: ({ scaleChange, focalX, focalY }) => zoomPhoto(scale * scaleChange, focalX, focalY),
      onDoubleTap: ({ x, y }) => zoomPhoto(scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y),
    }),
    zoomTransform: [...animatedOffset.getTranslateTransform(), { scale: animatedScale }],
    settlePages,
  };
}

/**
 * The callbacks arrive in `handlers` because the Worklets Babel plugin rewrites any callback whose definition it
 * finds, and such a callback keeps the initial values of the variables that it reads.
 */
function composeGesture(handlers) {
  const gestures = [
    Gesture.Pan().withTestId('drag').maxPointers(1).onChange(handlers.onDrag).onEnd(handlers.onDragEnd),
    Gesture.Pinch().withTestId('pinch').onChange(handlers.onPinch),
    Gesture.Tap().numberOfTaps(2).maxDistance(TAP_MAX_DISTANCE).onStart(handlers.onDoubleTap),
  ];
  return Gesture.Simultaneous(...gestures.map((gesture) => gesture.runOnJS(true)));
}
