import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, READING_COLUMN, themedStyles } from '@/theme';

export const InFooterContext = createContext(false);

/** Buttons pinned at the foot of a screen, clear of the home bar. */
export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const paddingBottom = Math.max(12, useSafeAreaInsets().bottom);
  return (
    <View style={[styles.footer, { paddingBottom }]}>
      <View style={styles.content}>
        <InFooterContext value>{children}</InFooterContext>
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  footer: {
    alignItems: 'center',
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: palette.line,
    backgroundColor: palette.page,
  },
  content: {
    ...READING_COLUMN,
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
  },
}));
