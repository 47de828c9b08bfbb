import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { usePalette } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;
export const ICON_FONT = Ionicons.font;

/** Decoration: what it means is always also said in words or in a label. */
export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}): ReactElement {
  const { muted } = usePalette();
  return <Ionicons name={name} size={size} color={color ?? muted} aria-hidden />;
}
