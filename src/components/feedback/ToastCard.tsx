import { useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  CORNER,
  GAP,
  LIFT,
  themedStyles,
  TOUCH_SIZE,
  useHasLargeText,
} from '@/theme';
import type { ToastMessage } from '@/types/feedback';
import { ActionButton } from '../forms/ActionButton';
import { AppText } from '../ui/AppText';
import { GlyphCircle } from '../ui/GlyphCircle';
import { TONE_ICONS } from './Notice';
import { useAnnouncement } from './useAnnouncement';

interface ToastCardProps extends ToastMessage {
  raised: boolean;
  onDone(): void;
}

/** Clear of the tab bar, a footer and the "+" button. */
const CLEARANCE = 144;
const RAISED_CLEARANCE = CLEARANCE + TOUCH_SIZE + GAP.sm;

function useKeyboardHeight(): number {
  const [height, setHeight] = useState(
    () => (Keyboard.isVisible() && Keyboard.metrics()?.height) || 0,
  );
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', event =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return height;
}

export function ToastCard({
  text,
  tone = 'success',
  action,
  raised,
  onDone,
}: ToastCardProps) {
  const styles = useStyles();
  const large = useHasLargeText();
  const aboveKeyboard = useKeyboardHeight() + CLEARANCE / 2;
  const bottom =
    useSafeAreaInsets().bottom +
    Math.max(raised ? RAISED_CLEARANCE : CLEARANCE, aboveKeyboard);
  useAnnouncement(text);
  return (
    <View style={[styles.lane, { bottom }]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} style={styles.card}>
        <View style={[styles.message, large && styles.alone]}>
          <GlyphCircle name={TONE_ICONS[tone]} tone={tone} size={32} />
          <AppText kind="label" style={styles.text}>
            {text}
          </AppText>
        </View>
        {action && (
          <ActionButton
            kind="text"
            text={action.text}
            onPress={() => {
              onDone();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  lane: {
    position: 'absolute',
    left: GAP.md,
    right: GAP.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    paddingHorizontal: 12,
    borderWidth: 1,
    borderColor: palette.track,
    borderRadius: CORNER.tile,
    backgroundColor: palette.card,
    boxShadow: LIFT.floating,
    pointerEvents: 'box-none',
  },
  message: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 12,
    pointerEvents: 'none',
  },
  alone: { minWidth: '100%' },
  text: { flex: 1, minWidth: 0 },
}));
