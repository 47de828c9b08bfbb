import type { Theme } from '@react-navigation/native';
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { RADIUS } from './metrics';
import type { Palette } from './palette';
import { FONTS } from './type';

const paperFonts = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
});

/** Extends `DefaultTheme`: Paper's Babel plugin has no mapping for `MD3DarkTheme`, so it bundles all of Paper. */
export function paperTheme(palette: Palette): MD3Theme {
  return {
    ...DefaultTheme,
    dark: palette.scheme === 'dark',
    roundness: RADIUS,
    fonts: paperFonts,
    colors: {
      ...DefaultTheme.colors,
      primary: palette.accent,
      onPrimary: palette.onAccent,
      background: palette.page,
      surface: palette.card,
      onSurface: palette.text,
      surfaceVariant: palette.field,
      onSurfaceVariant: palette.muted,
      inverseSurface: palette.text,
      inverseOnSurface: palette.page,
      inversePrimary: palette.page,
      outline: palette.outline,
      outlineVariant: palette.border,
      error: palette.tones.bad.text,
    },
  };
}

export function navigationTheme({ scheme, accent, page, text, border }: Palette): Theme {
  const font = (fontFamily: string): Theme['fonts']['regular'] => ({ fontFamily, fontWeight: 'normal' });
  return {
    dark: scheme === 'dark',
    colors: { primary: accent, notification: accent, background: page, card: page, text, border },
    fonts: {
      regular: font(FONTS.regular),
      medium: font(FONTS.bold),
      bold: font(FONTS.bold),
      heavy: font(FONTS.heavy),
    },
  };
}
