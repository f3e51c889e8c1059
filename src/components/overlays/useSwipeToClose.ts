import { useState } from 'react';
import { Animated, PanResponder } from 'react-native';
import type { GestureResponderHandlers } from 'react-native';
import { useStableCallback } from '../../utils';

const MIN_DRAG_DISTANCE = 4;
const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 0.8;

interface SwipeToClose {
  translateY: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

/** Tracks a downward drag and calls `onClose` when it is far or fast enough. */
export function useSwipeToClose(onClose: () => void): SwipeToClose {
  const closeSheet = useStableCallback(onClose);

  const [swipe] = useState<SwipeToClose>(() => {
    const translateY = new Animated.Value(0);
    const resetPosition = (): void =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: 200,
        useNativeDriver: true,
      }).start();
    const { panHandlers } = PanResponder.create({
      // A modal claims every unhandled touch, so the drag must be claimed when it starts.
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, { dy }) =>
        translateY.setValue(Math.max(0, dy)),
      onPanResponderRelease: (_event, { dy, vy }) => {
        if (
          dy > CLOSE_DISTANCE ||
          (dy > MIN_DRAG_DISTANCE && vy > CLOSE_VELOCITY)
        ) {
          closeSheet();
        }
        resetPosition();
      },
      onPanResponderTerminate: resetPosition,
    });
    return { translateY, panHandlers };
  });
  return swipe;
}
