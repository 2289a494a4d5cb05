import { createContext, useContext } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { DARK, type Ink, LIGHT, type Palette } from './palettes';

export const PaletteContext = createContext(LIGHT);

export const usePalette = (): Palette => useContext(PaletteContext);

/** Gives a hook that returns the styles for the current palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (palette: Palette) => T,
): () => T {
  const light = StyleSheet.create(build(LIGHT));
  const dark = StyleSheet.create(build(DARK));
  return function useStyles() {
    return usePalette().dark ? dark : light;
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
