import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { themedStyles } from '@/theme';
import { SpoonMark } from './SpoonMark';

interface PhotoTileProps {
  /** Null shows our mark on a tinted tile. */
  uri: string | null;
  /** Shown while a larger `uri` loads. */
  previewUri?: string | null;
  markSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoTile({
  uri,
  previewUri,
  markSize = 36,
  style,
}: PhotoTileProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.tile, !uri && styles.tinted, style]}>
      {uri ? (
        <Image
          source={uri}
          placeholder={previewUri}
          placeholderContentFit="cover"
          recyclingKey={uri}
          cachePolicy="memory"
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <SpoonMark size={markSize} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.tile,
  },
  tinted: { backgroundColor: palette.coralTint },
}));
