import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CAPPED_TEXT,
  CORNER,
  GAP,
  READING_COLUMN,
  themedStyles,
  TOUCH_SIZE,
} from '@/theme';
import { BAR_PADDING } from '../navigation/TopBar';
import { AppText } from '../ui/AppText';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { Footer } from './Footer';
import { PageScroll } from './PageScroll';

interface HeroPageProps {
  title: string;
  /** Below the status bar. */
  heroHeight: number;
  hero(height: number): ReactNode;
  actions: IconButtonProps[];
  /** A control of another kind, before the actions. */
  control?(look: 'plain' | 'overPhoto'): ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  onBack?(): void;
}

const FADE = {
  transitionProperty: 'opacity',
  transitionDuration: 160,
} as const;

/** A panel lapping over a picture. The top bar fades in as the picture scrolls away. */
export function HeroPage({
  title,
  heroHeight,
  hero,
  actions,
  control,
  footer,
  children,
  onBack,
}: HeroPageProps) {
  const styles = useStyles();
  const { top, left, right, bottom } = useSafeAreaInsets();
  const [solid, setSolid] = useState(false);
  const look = solid ? 'plain' : 'overPhoto';
  const solidFrom = heroHeight - CORNER.panel - TOUCH_SIZE - 2 * BAR_PADDING;
  return (
    <View style={[styles.page, { marginLeft: left, marginRight: right }]}>
      <View style={[styles.bar, { paddingTop: top + BAR_PADDING }]}>
        <Animated.View
          style={[styles.barGround, FADE, { opacity: Number(solid) }]}
        />
        {onBack && (
          <IconButton
            icon="arrow-left"
            label="Back"
            look={look}
            onPress={onBack}
          />
        )}
        <AppText
          kind="heading"
          numberOfLines={1}
          {...CAPPED_TEXT}
          style={styles.title}>
          {solid ? title : ''}
        </AppText>
        {control?.(look)}
        {actions.map(action => (
          <IconButton key={action.label} {...action} look={look} />
        ))}
      </View>
      <PageScroll
        scrollEventThrottle={32}
        onScroll={event =>
          setSolid(event.nativeEvent.contentOffset.y > solidFrom)
        }>
        {hero(heroHeight + top)}
        <View style={[styles.panel, !footer && { paddingBottom: bottom }]}>
          <View style={styles.content}>{children}</View>
        </View>
      </PageScroll>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  page: { flex: 1, backgroundColor: palette.page },
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: 12,
    paddingBottom: BAR_PADDING,
    pointerEvents: 'box-none',
  },
  barGround: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
  title: { flex: 1 },
  panel: {
    marginTop: -CORNER.panel,
    borderTopLeftRadius: CORNER.panel,
    borderTopRightRadius: CORNER.panel,
    backgroundColor: palette.page,
  },
  content: {
    ...READING_COLUMN,
    gap: GAP.lg,
    paddingHorizontal: GAP.md,
    paddingVertical: 20,
  },
}));
