import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, type Ref, useContext } from 'react';
import { type Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, themedStyles, TOUCH_SIZE } from '@/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface SheetContent {
  title: string;
  /** Left out while the sheet must stay, as during work that cannot stop. */
  onClose?(): void;
  /** Called once it has slid in, which is when a field in it can take the focus. */
  onShown?(): void;
  /** Beside the title. */
  control?: ReactNode;
  /** Stays in view below content that scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** As a prop, new content would render the library's whole frame again. */
export const SheetContentContext = createContext<SheetContent | null>(null);

interface SheetPageProps {
  docked?: boolean;
  headingRef: Ref<Text>;
}

/** The part of a sheet that scrolls. The frame slides in once this has a height. */
export function SheetPage({ docked, headingRef }: SheetPageProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const content = useContext(SheetContentContext);
  if (!content) {
    return null;
  }
  const { title, control, footer, onClose, children } = content;
  return (
    <BottomSheetScrollView
      keyboardShouldPersistTaps="handled"
      style={styles.surface}>
      <View
        style={[
          styles.content,
          {
            paddingBottom: (docked || footer ? 0 : insets.bottom) + GAP.md,
          },
        ]}>
        <View style={styles.heading}>
          <AppText
            ref={headingRef}
            role="heading"
            aria-level={2}
            kind="heading"
            numberOfLines={3}
            style={styles.title}>
            {title}
          </AppText>
          {control}
          {onClose && <IconButton icon="x" label="Close" onPress={onClose} />}
        </View>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

const useStyles = themedStyles(palette => ({
  surface: { backgroundColor: palette.card },
  content: { gap: GAP.md, paddingHorizontal: GAP.md },
  heading: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -10,
    marginBottom: -GAP.sm,
  },
  title: { flex: 1, minWidth: 0 },
}));
