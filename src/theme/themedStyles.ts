import { createContext, useContext } from 'react';
import { Appearance, StyleSheet, type TextStyle } from 'react-native';
import { DARK, type Ink, LIGHT, type Palette } from './palettes';

export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Gives a hook that returns the styles for the current palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const sheets = new Map<Palette, T>();
  function sheetFor(palette: Palette) {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  }
  // The likely one is built now, so that no tap waits for it.
  sheetFor(Appearance.getColorScheme() === 'dark' ? DARK : LIGHT);
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

/** A text style for each colour. */
export const useInks = themedStyles(
  ({ dark: _, ...inks }) =>
    Object.fromEntries(
      Object.entries(inks).map(([ink, color]) => [ink, { color }]),
    ) as Record<Ink, TextStyle>,
);

/** Gives a function that returns the style for a value, built once for each. Give it few values. */
export function styleFor<Value, Style extends TextStyle>(
  build: (value: Value) => Style,
) {
  const styles = new Map<Value, Style>();
  return (value: Value): Style => {
    const style =
      styles.get(value) ?? StyleSheet.create({ style: build(value) }).style;
    styles.set(value, style);
    return style;
  };
}
