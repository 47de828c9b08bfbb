import { Platform, useWindowDimensions } from 'react-native';
import { WIDE_FROM } from '@/theme/metrics';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_FROM && Platform.OS === 'web';
}

/** True on the smallest phones and with large text, where what stands side by side has to stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 340;
}

const LARGE_FONT_SCALE = 1.4;

export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
