import { type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, type ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, READING_COLUMN, themedStyles } from '@/theme';
import { TopBar, type TopBarProps } from '../navigation/TopBar';
import { Footer } from './Footer';
import { PageScroll } from './PageScroll';

interface PageProps extends TopBarProps {
  /** False when the content scrolls itself, as a list or map does. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  footer?: ReactNode;
  children: ReactNode;
}

export function Page({
  scroll = true,
  scrollRef,
  footer,
  children,
  ...bar
}: PageProps) {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const paddingBottom = GAP.lg + (footer ? 0 : bottom);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingLeft: left, paddingRight: right }]}>
      <TopBar {...bar} />
      {scroll ? (
        <PageScroll
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom }]}>
          {children}
        </PageScroll>
      ) : (
        <View style={styles.page}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  content: {
    flexGrow: 1,
    ...READING_COLUMN,
    gap: GAP.lg,
    paddingTop: GAP.sm,
    paddingHorizontal: GAP.md,
  },
}));
