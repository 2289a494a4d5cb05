import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CAPPED_TEXT, themedStyles, TOUCH_SIZE } from '@/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface TopBarProps {
  title: string;
  onBack?(): void;
  /** Stands where the back arrow would. */
  left?: ReactNode;
  right?: ReactNode;
}

export const BAR_PADDING = 6;

export function TopBar({ title, onBack, left, right }: TopBarProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + BAR_PADDING;
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <View style={styles.end}>
        {onBack ? (
          <IconButton icon="arrow-left" label="Back" onPress={onBack} />
        ) : (
          left
        )}
      </View>
      <AppText
        role="heading"
        kind="heading"
        centred
        numberOfLines={1}
        {...CAPPED_TEXT}
        style={styles.title}>
        {title}
      </AppText>
      <View style={styles.end}>{right}</View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: BAR_PADDING,
    backgroundColor: palette.page,
  },
  end: { minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
  title: { flex: 1 },
}));
