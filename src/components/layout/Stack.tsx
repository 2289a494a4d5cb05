import { ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { GAP, READING_COLUMN, styleFor } from '@/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof GAP;
  /** Takes the room that is left in its parent. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...rest }: StackProps) {
  return (
    <View {...rest} style={[gap && spaced(gap), fill && styles.fill, style]} />
  );
}

export function Row({ gap, fill, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[styles.row, gap && spaced(gap), fill && styles.fill, style]}
    />
  );
}

/** Fills the page, up to a comfortable width on a tablet. */
export function ReadingColumn({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.reading}>{children}</View>;
}

/** Buttons with `grow` side by side, wrapping when their text needs the room. */
export function ButtonRow({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.buttons}>{children}</View>;
}

export function ChipWrap({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.chips}>{children}</View>;
}

/** One scrolling line of chips, running out through the page's gutters. */
export function ChipStrip({ children }: Pick<ViewProps, 'children'>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}>
      {children}
    </ScrollView>
  );
}

const spaced = styleFor((gap: keyof typeof GAP) => ({ gap: GAP[gap] }));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  reading: { flex: 1, ...READING_COLUMN },
  row: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GAP.sm },
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GAP.md },
  stripContent: { gap: GAP.sm, paddingHorizontal: GAP.md },
});
