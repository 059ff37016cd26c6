import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

interface Props {
  /** Receives 1 for a swipe toward the next item and -1 for the previous. Not called when zoomed. */
  onSwipe: (offset: number) => void;
  children: ReactNode;
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export default function ZoomableView({ onSwipe, children }: Props) {
  const size = useSharedValue({ width: 0, height: 0 });
  const zoom = useSharedValue(INITIAL_ZOOM);
  const canSwipe = useSharedValue(true);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    canSwipe.set(false);
    zoom.set(scaleZoom(zoom.get(), size.get(), scaleChange, { x: focalX, y: focalY }));
  });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => {
      canSwipe.set(zoom.get().scale === 1);
    })
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), size.get(), { x: changeX, y: changeY }));
    })
    .onEnd(({ translationX }) => {
      if (canSwipe.get() && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(translationX));
      }
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => {
      const zoomedIn = scaleZoom(INITIAL_ZOOM, size.get(), DOUBLE_TAP_SCALE, { x, y });
      zoom.set(withTiming(zoom.get().scale === 1 ? zoomedIn : INITIAL_ZOOM));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pinch, pan), doubleTap)}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent: { layout } }) =>
          size.set({ width: layout.width, height: layout.height })
        }
        className="flex-1 overflow-hidden"
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
