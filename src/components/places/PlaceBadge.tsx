import { StyleSheet, View } from 'react-native';
import { PIN_TONES } from '@/rules/rating';
import { CORNER } from '@/theme';
import { PIN_COLORS, WISH_COLOR } from '@/theme/pinArt';
import type { Rating } from '@/types/records';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';

/** A place's pin as a list shows it: its best rating, or a bookmark. */
export function PlaceBadge({ rating }: { rating: Rating | null }) {
  const pin = rating && PIN_COLORS[PIN_TONES[rating]];
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: pin?.fill ?? WISH_COLOR }]}>
      {pin ? (
        <AppText
          aria-hidden
          kind="heading"
          allowFontScaling={false}
          style={{ color: pin.ink }}>
          {rating}
        </AppText>
      ) : (
        <Glyph name="bookmark" size={18} ink="onPhoto" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.round,
  },
});
