import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { IconButton } from '@/components/common/IconButton';
import { Notice } from '@/components/common/Notice';
import { usePhotoSource } from '@/hooks/photos';
import type { FormPhoto } from '@/stores/drafts';
import { DARKROOM } from '@/theme/palette';
import { Darkroom } from './Darkroom';

const WHOLE = { scale: 1, x: 0, y: 0 };
const CLOSE_UP = { ...WHOLE, scale: 2.5 };
const MOST_ZOOM = 6;

interface Props {
  photos: FormPhoto[];
  index: number;
  /** Called with the photo to turn to, or with null to close. */
  onShow: (index: number | null) => void;
  cachePolicy: 'none' | 'memory';
}

export function PhotoViewer({ photos, index, onShow, cachePolicy }: Props): ReactElement {
  const source = usePhotoSource(photos[index] ?? {}, 'full');
  const view = useSharedValue(WHOLE);
  const [failedIndex, setFailedIndex] = useState<number | null>(null);
  const title = `Photo ${index + 1} of ${photos.length}`;

  const toggleZoom = (): void => view.set(view.get().scale > 1 ? WHOLE : CLOSE_UP);
  const turnTo = (next: number): void => {
    view.set(WHOLE);
    onShow(next);
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Tap().numberOfTaps(2).runOnJS(true).onEnd(toggleZoom),
    Gesture.Pinch().onChange(({ scaleChange }) => {
      const scale = clamp(view.get().scale * scaleChange, 1, MOST_ZOOM);
      view.set(scale === 1 ? WHOLE : { ...view.get(), scale });
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { scale, x, y } = view.get();
      if (scale > 1) view.set({ scale, x: x + changeX, y: y + changeY });
    }),
  );
  const zoomed = useAnimatedStyle(() => {
    const { scale, x, y } = view.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const controls = (
    <>
      <IconButton
        icon="chevron-back"
        label="Previous photo"
        color={DARKROOM.text}
        disabled={index === 0}
        onPress={() => turnTo(index - 1)}
      />
      <IconButton icon="search" label="Zoom" color={DARKROOM.text} onPress={toggleZoom} />
      <IconButton
        icon="chevron-forward"
        label="Next photo"
        color={DARKROOM.text}
        disabled={index === photos.length - 1}
        onPress={() => turnTo(index + 1)}
      />
    </>
  );
  return (
    <Darkroom title={title} onClose={() => onShow(null)} controls={controls}>
      {failedIndex === index && (
        <Notice message="This photo could not be loaded. Check your signal, and open it again." />
      )}
      <GestureDetector gesture={gestures}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomed]}>
            <Image
              source={source}
              cachePolicy={cachePolicy}
              contentFit="contain"
              allowDownscaling={false}
              accessibilityLabel={title}
              onLoad={() => setFailedIndex(null)}
              onError={() => setFailedIndex(index)}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
    </Darkroom>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
