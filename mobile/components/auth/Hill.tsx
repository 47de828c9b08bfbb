import { useEffect, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { usePalette } from '@/theme';

const SINK_MS = 700;
const CIRCLE = 220;

/** A circle behind the wordmark that sinks and swells, until only a slanted hill of it is in view. */
export function Hill(): ReactElement {
  const { width, height } = useWindowDimensions();
  const sunk = useSharedValue(0);
  useEffect(() => sunk.set(withTiming(1, { duration: SINK_MS, easing: Easing.inOut(Easing.cubic) })), [sunk]);

  const size = width * 4;
  const motion = useAnimatedStyle(() => {
    const scale = interpolate(sunk.get(), [0, 1], [CIRCLE / size, 1]);
    const crest = interpolate(sunk.get(), [0, 1], [height * 0.14, height * 0.78]);
    const middle = interpolate(sunk.get(), [0, 1], [width * 0.5, width * 0.85]);
    return {
      transform: [
        { translateX: middle - size / 2 },
        { translateY: crest - (size * (1 - scale)) / 2 },
        { scale },
      ],
    };
  });
  const circle = { width: size, height: size, borderRadius: size / 2, backgroundColor: usePalette().brand };
  return (
    <Animated.View style={styles.window}>
      <Animated.View style={[circle, motion]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
