import type { Theme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { RADIUS } from './metrics';
import type { Palette } from './palette';
import { FONTS } from './type';

const paperFonts = configureFonts({
  config: { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 },
});

export function paperTheme(palette: Palette): MD3Theme {
  const base = palette.scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    roundness: RADIUS,
    fonts: paperFonts,
    colors: {
      ...base.colors,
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
