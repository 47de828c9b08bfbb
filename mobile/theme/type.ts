import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { StyleSheet, type TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_700Bold, Inter_800ExtraBold };
export const FONTS = {
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
} as const;

function face(fontFamily: string, fontSize: number, lineHeight: number, more?: TextStyle): TextStyle {
  return { fontFamily, fontSize, lineHeight, letterSpacing: 0, ...more };
}

const TABULAR: TextStyle = { fontVariant: ['tabular-nums'] };

export const TYPE = StyleSheet.create({
  clock: face(FONTS.heavy, 48, 56, { ...TABULAR, letterSpacing: -1 }),
  hero: face(FONTS.heavy, 28, 34, { ...TABULAR, letterSpacing: -0.5 }),
  title: face(FONTS.bold, 22, 28),
  bar: face(FONTS.bold, 19, 24),
  section: face(FONTS.bold, 18, 24),
  card: face(FONTS.bold, 16, 22, { letterSpacing: -0.2 }),
  figure: face(FONTS.bold, 16, 22, { ...TABULAR, letterSpacing: -0.3 }),
  strong: face(FONTS.bold, 14, 20),
  body: face(FONTS.regular, 14, 20),
  caption: face(FONTS.regular, 12, 17),
  tile: face(FONTS.bold, 12, 16),
  capitals: face(FONTS.bold, 11, 15, { letterSpacing: 0.6, textTransform: 'uppercase' }),
});
export type TypeVariant = keyof typeof TYPE;

export const MAX_FONT_SCALE = 2;

/** Large variants scale less than body text, as on iOS and Android, so that a long amount is not split. */
export const MAX_FONT_SCALES: Partial<Record<TypeVariant, number>> = {
  clock: 1.4,
  hero: 1.4,
  title: 1.5,
  bar: 1.6,
  section: 1.7,
  card: 1.7,
  figure: 1.7,
};
