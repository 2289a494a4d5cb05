import GorhomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useReducer, useRef, useState } from 'react';
import {
  AccessibilityInfo,
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  type LayoutChangeEvent,
  Platform,
  Pressable,
  StyleSheet,
  type Text,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { CORNER, GAP, READING_COLUMN, themedStyles } from '@/theme';
import { untouchable } from '../layout/Inert';
import { type SheetContent, SheetContentContext, SheetPage } from './SheetPage';
import { inheritFocus } from './useFocusReturn';

export interface SheetFrameProps {
  /** Until it has some, the frame waits out of sight. */
  content: SheetContent | null;
  /** Leaves what is behind it in use, and sits on the tab bar. */
  docked?: boolean;
  closing?: boolean;
  onGone?(): void;
}

const SLIDE = { duration: 220 };

export function SheetFrame({
  content,
  docked,
  closing,
  onGone,
}: SheetFrameProps) {
  const { title, footer, onClose, onShown } = content ?? {};
  const mayClose = !content || !!onClose;
  const close = useLatestCallback(() => onClose?.());
  const isOpen = !!content && !closing;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheet = useRef<GorhomSheet>(null);
  const dialog = useRef<View>(null);
  const heading = useRef<Text>(null);
  const fullRoom = useSafeAreaFrame().height - insets.top;
  const [room, setRoom] = useState(fullRoom);
  const measure = useLatestCallback(({ nativeEvent }: LayoutChangeEvent) => {
    if (nativeEvent.layout.height !== room) {
      setRoom(nativeEvent.layout.height);
    }
  });
  const position = useSharedValue(-1);
  const fade = useAnimatedStyle(() => ({ opacity: position.get() + 1 }));

  const gone = useEffectEvent(() => onGone?.());
  const back = useEffectEvent(() => {
    onClose?.();
    return true;
  });

  useEffect(() => {
    if (closing) {
      const frame = sheet.current;
      frame?.close();
      const timer = setTimeout(() => gone(), SLIDE.duration);
      return () => {
        clearTimeout(timer);
        frame?.expand();
      };
    }
  }, [closing]);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      if (Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => back())
          .remove;
      }
    }
  }, [isOpen]);

  const isShown = useRef(false);
  const announce = useLatestCallback(() => {
    if (isShown.current && heading.current && Platform.OS !== 'web') {
      AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
    }
  });

  // A new title is a new page, which has taken away the control that led to it.
  useEffect(() => {
    if (isOpen) {
      const focus = () => {
        dialog.current?.focus();
        announce();
      };
      focus();
      if (docked) {
        inheritFocus(focus);
      }
    }
  }, [isOpen, docked, title, announce]);

  const moved = useLatestCallback((index: number) => {
    isShown.current = index === 0;
    if (isShown.current) {
      announce();
      onShown?.();
    }
  });

  // The owner may keep a sheet that was dragged away, to ask about unsaved typing.
  const [drags, countDrag] = useReducer((count: number) => count + 1, 0);
  const draggedAway = useLatestCallback(() => {
    if (!closing) {
      onClose?.();
      countDrag();
    }
  });
  useEffect(() => {
    if (drags && !closing) {
      sheet.current?.expand();
    }
  }, [drags, closing]);

  return (
    <View
      ref={dialog}
      collapsable={false}
      {...(content
        ? {
            role: 'dialog',
            'aria-modal': !docked,
            accessibilityViewIsModal: !docked,
          }
        : { 'aria-hidden': true, ...untouchable(true) })}
      aria-label={title}
      tabIndex={-1}
      onAccessibilityEscape={onClose}
      style={[styles.dialog, docked && styles.docked]}>
      {!docked && (
        <Animated.View style={[styles.scrim, fade]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={close}
            style={styles.dialog}
          />
        </Animated.View>
      )}
      <SheetContentContext value={content}>
        <KeyboardAvoidingView behavior="padding" style={styles.column}>
          <View
            style={[styles.column, { marginTop: insets.top }]}
            onLayout={measure}>
            <GorhomSheet
              ref={sheet}
              style={docked && styles.lifted}
              // The library ignores a move to the very top, such as the keyboard can call for.
              maxDynamicContentSize={room - GAP.lg}
              animatedIndex={position}
              animationConfigs={SLIDE}
              enablePanDownToClose={mayClose}
              enableContentPanningGesture={false}
              onClose={draggedAway}
              onChange={moved}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              backgroundComponent={null}
              handleComponent={Grip}>
              <SheetPage docked={docked} headingRef={heading} />
            </GorhomSheet>
          </View>
          {footer && (
            <Animated.View
              style={[
                styles.footer,
                { paddingBottom: insets.bottom + GAP.md },
                fade,
              ]}>
              {footer}
            </Animated.View>
          )}
        </KeyboardAvoidingView>
      </SheetContentContext>
    </View>
  );
}

function Grip() {
  const styles = useStyles();
  return (
    <View style={[styles.surface, styles.top]}>
      <View testID="sheet-grip" style={styles.grip} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  dialog: { flex: 1, outlineWidth: 0, outlineStyle: 'solid' },
  docked: {
    ...StyleSheet.absoluteFill,
    pointerEvents: 'box-none',
    overflow: 'hidden',
  },
  lifted: {
    borderRadius: CORNER.card,
    boxShadow: '0 0 12px rgba(0, 0, 0, 0.18)',
  },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  column: {
    flex: 1,
    ...READING_COLUMN,
    pointerEvents: 'box-none',
  },
  surface: { backgroundColor: palette.card },
  top: {
    alignItems: 'center',
    paddingVertical: 10,
    marginBottom: -1,
    borderTopLeftRadius: CORNER.card,
    borderTopRightRadius: CORNER.card,
  },
  grip: {
    width: 40,
    height: 4,
    borderRadius: 2,
    backgroundColor: palette.track,
  },
  footer: {
    paddingTop: GAP.sm,
    paddingHorizontal: GAP.md,
    backgroundColor: palette.card,
  },
}));
