import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { LIGHT, type Palette } from './palettes';

export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Gives a hook that returns the styles for the current palette, built once for each. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  return function useStyles() {
    const palette = usePalette();
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}
