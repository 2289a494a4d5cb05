import { View } from 'react-native';
import { CORNER, GAP, themedStyles, TOUCH_SIZE } from '@/theme';
import { AppText } from '../ui/AppText';
import { Tappable } from '../ui/Tappable';

interface SegmentsProps<T> {
  label: string;
  options: readonly { value: T; text: string; label?: string }[];
  value: T | null;
  onChange(value: T): void;
}

export function Segments<T>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<T>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <Tappable
            key={option.text}
            role="radio"
            aria-checked={checked}
            aria-label={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}>
            <AppText kind="label" ink={checked ? 'onAccent' : 'text'} centred>
              {option.text}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CORNER.control,
    backgroundColor: palette.tile,
  },
  segment: {
    flexGrow: 1,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: GAP.sm,
    borderRadius: CORNER.control,
  },
  checked: { backgroundColor: palette.accent },
}));
