import { useContext } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RATINGS } from '@/rules/rating';
import { CORNER, GAP, themedStyles, TOUCH_SIZE } from '@/theme';
import type { Rating } from '@/types/records';
import { starsLabel } from '@/rules/labels';
import { AppText } from '../ui/AppText';
import { HapticTapContext } from '../ui/haptics';
import { StarShapes } from '../ui/Stars';
import { Tappable } from '../ui/Tappable';
import { useFieldBox } from './FieldFrame';

interface StarPickerProps {
  value: Rating | null;
  invalid?: boolean;
  centred?: boolean;
  /** Smaller stars with no word beside them, for a list. */
  compact?: boolean;
  label?: string;
  onChange(rating: Rating): void;
}

const VERDICTS: Record<Rating, string> = {
  1: 'Poor',
  2: 'So-so',
  3: 'Fine',
  4: 'Great',
  5: 'Superb',
};

const ROOM_FOR_VERDICT = 370;

export function StarPicker({
  value,
  invalid,
  centred,
  compact,
  label = 'Rating',
  onChange,
}: StarPickerProps) {
  const styles = useStyles();
  const hapticTap = useContext(HapticTapContext);
  const field = useFieldBox();
  const { width, fontScale } = useWindowDimensions();
  const cramped = centred && width < ROOM_FOR_VERDICT * fontScale;
  return (
    <View style={[styles.row, invalid && field.invalid]}>
      {centred && <View style={styles.side} />}
      <View
        role="radiogroup"
        aria-label={label}
        aria-invalid={!!invalid}
        style={styles.stars}>
        {RATINGS.map(rating => (
          <Tappable
            key={rating}
            role="radio"
            aria-label={starsLabel(rating)}
            aria-checked={rating === value}
            onPress={() => {
              hapticTap();
              onChange(rating);
            }}
            style={styles.star}>
            <StarShapes
              filled={Number(rating <= (value ?? 0))}
              total={1}
              size={compact ? 30 : 36}
            />
          </Tappable>
        ))}
      </View>
      {!compact && (
        <AppText
          kind="label"
          numberOfLines={1}
          ink="muted"
          style={centred && styles.side}>
          {value && !cramped && VERDICTS[value]}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(() => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: GAP.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: CORNER.control,
  },
  side: { flex: 1 },
  stars: { flexDirection: 'row' },
  star: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
