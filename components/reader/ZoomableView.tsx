import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ViewSize } from '@/hooks/ui/useViewSize';

const TAP_SCALE = 2.5;
const MAX_SCALE = 6;
/** A pinch that ends below this scale returns to the fitted size. */
const MIN_ZOOMED_SCALE = 1.05;

interface ZoomableViewProps {
  frame: ViewSize;
  /** The size of `children`, which are centred in `frame`. */
  contentSize: ViewSize;
  isZoomed: boolean;
  onZoomChange(isZoomed: boolean): void;
  children: ReactNode;
}

/** Pinch or double-tap to zoom, and drag to move. */
export function ZoomableView({
  frame,
  contentSize,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1));
      offset.set(withTiming({ x: 0, y: 0 }));
    } else if (scale.get() < MIN_ZOOMED_SCALE) {
      scale.set(withTiming(TAP_SCALE));
    }
  }, [isZoomed, scale, offset]);

  function clampOffset(x: number, y: number, atScale: number) {
    'worklet';
    const maxX = Math.max(0, (contentSize.width * atScale - frame.width) / 2);
    const maxY = Math.max(0, (contentSize.height * atScale - frame.height) / 2);
    return { x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  /** Returns the offset at which the point under the fingers stays in its position. */
  function getZoomedOffset(focalX: number, focalY: number, nextScale: number) {
    'worklet';
    const ratio = nextScale / scale.get();
    const x = focalX - frame.width / 2;
    const y = focalY - frame.height / 2;
    return clampOffset(
      x + (offset.get().x - x) * ratio,
      y + (offset.get().y - y) * ratio,
      nextScale,
    );
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      offset.set(getZoomedOffset(focalX, focalY, nextScale));
      scale.set(nextScale);
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() >= MIN_ZOOMED_SCALE));
  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offset.set(clampOffset(offset.get().x + changeX, offset.get().y + changeY, scale.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (!isZoomed) {
        offset.set(withTiming(getZoomedOffset(x, y, TAP_SCALE)));
        scale.set(withTiming(TAP_SCALE));
      }
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[styles.frame, frame]}>
        <Animated.View style={[contentSize, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
