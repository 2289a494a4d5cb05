import { View } from 'react-native';
import {
  CORNER,
  GAP,
  LIFT,
  themedStyles,
  TOUCH_SIZE,
  useHasLargeText,
} from '@/theme';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';
import { useAnnouncement } from './useAnnouncement';

interface MapNoticeProps {
  text: string;
  action?: { text: string; onPress(): void } | false;
}

/** One line that floats over a map. */
export function MapNotice({ text, action }: MapNoticeProps) {
  const styles = useStyles();
  const large = useHasLargeText();
  useAnnouncement(text);
  return (
    <View style={[styles.pill, large && styles.stacked]}>
      <AppText
        role="status"
        kind="label"
        numberOfLines={2}
        style={styles.words}>
        {text}
      </AppText>
      {action && (
        <Tappable style={styles.action} onPress={action.onPress}>
          <AppText kind="label" ink="accent" centred>
            {action.text}
          </AppText>
        </Tappable>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_SIZE,
    maxWidth: '92%',
    paddingHorizontal: GAP.md,
    borderRadius: CORNER.panel,
    backgroundColor: palette.card,
    boxShadow: LIFT.floating,
  },
  stacked: { flexDirection: 'column', gap: 0, paddingVertical: GAP.xs },
  words: { flexShrink: 1 },
  action: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
  },
}));
