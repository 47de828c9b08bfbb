import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { paletteFor, type Palette } from './palette';

export const PaletteContext = createContext(paletteFor('light', 'orange'));

export function usePalette(): Palette {
  return use(PaletteContext);
}

/** Makes a hook that gives these styles in the current palette. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (palette: Palette) => Styles,
): () => Styles {
  const sheets = new Map<Palette, Styles>();
  const sheetFor = (palette: Palette): Styles => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(make(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
  return function useStyles() {
    'use no memo';
    return sheetFor(usePalette());
  };
}
