import { useId } from 'react';
import {
  type StyleProp,
  StyleSheet,
  Text,
  useWindowDimensions,
  View,
  type ViewStyle,
} from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { CORNER, GAP, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { PhotoTile } from './PhotoTile';
import { SpoonMark } from './SpoonMark';
import { Tappable } from './Tappable';

interface PhotoCardProps {
  /** Null gives a tinted card with our mark. */
  uri: string | null;
  title: string;
  /** A leading "★ 4.5" is spoken as stars. */
  caption?: string | null;
  /** Its size. Left out, it suits a `CardStrip`. */
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

export const STRIP_CARD_WIDTH = 144;

/** Dark enough behind the words that white keeps its contrast on a white photo. */
function Shade() {
  const id = useId().replace(/\W/g, '');
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#000" stopOpacity={0} />
          <Stop offset="0.45" stopColor="#000" stopOpacity={0.58} />
          <Stop offset="1" stopColor="#000" stopOpacity={0.8} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** A photo with a name and one small line over its foot. */
export function PhotoCard({
  uri,
  title,
  caption,
  style,
  onPress,
}: PhotoCardProps) {
  const styles = useStyles();
  const width =
    STRIP_CARD_WIDTH *
    Math.min(2, Math.max(1, useWindowDimensions().fontScale));
  const [stars = ''] = /^★ \S+/.exec(caption ?? '') ?? [];
  const ink = uri ? 'onPhoto' : 'text';
  return (
    <Tappable
      onPress={onPress}
      style={[styles.card, style ?? [styles.inStrip, { width }]]}>
      {uri ? (
        <PhotoTile uri={uri} style={StyleSheet.absoluteFill} />
      ) : (
        <View aria-hidden style={styles.mark}>
          <SpoonMark size={28} />
        </View>
      )}
      <View>
        {uri ? <Shade /> : null}
        <View style={styles.words}>
          <AppText kind="strong" ink={ink} numberOfLines={2}>
            {title}
          </AppText>
          {caption ? (
            <AppText kind="small" ink={ink} numberOfLines={2}>
              {stars ? (
                <Text role="img" aria-label={`${stars.slice(2)} stars`}>
                  {stars}
                </Text>
              ) : null}
              {caption.slice(stars.length)}
            </AppText>
          ) : null}
        </View>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    justifyContent: 'flex-end',
    borderRadius: CORNER.card,
    backgroundColor: palette.coralTint,
    overflow: 'hidden',
  },
  inStrip: { minHeight: 152 },
  mark: { position: 'absolute', top: 12, left: 12 },
  words: { padding: 12, paddingTop: GAP.xxl },
}));
