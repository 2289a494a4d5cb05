import { StyleSheet, View } from 'react-native';
import { CORNER, themedStyles } from '@/theme';
import { counted } from '@/utils/text';
import { AppText } from '../ui/AppText';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';

interface PhotoBandProps {
  uris: (string | null)[];
  onPress(): void;
}

const BESIDE_COVER = 2;

/** The top of a meal's card: its cover, and the next photos beside it. */
export function PhotoBand({ uris, onPress }: PhotoBandProps) {
  const styles = useStyles();
  const [cover = null, ...rest] = uris;
  const hidden = rest.length - BESIDE_COVER;
  return (
    <Tappable
      aria-label={counted(uris.length, 'photo')}
      onPress={onPress}
      style={styles.band}>
      <PhotoTile uri={cover} style={styles.cover} />
      {rest.length > 0 && (
        <View style={styles.side}>
          {rest.slice(0, BESIDE_COVER).map((uri, index) => (
            <PhotoTile key={index} uri={uri} style={styles.side} />
          ))}
          {hidden > 0 && (
            <View aria-hidden style={styles.more}>
              <AppText kind="strong" ink="onPhoto">
                +{hidden}
              </AppText>
            </View>
          )}
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  band: {
    aspectRatio: 2.3,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderTopLeftRadius: CORNER.card - 1,
    borderTopRightRadius: CORNER.card - 1,
  },
  cover: { flex: 2 },
  side: { flex: 1, gap: 2 },
  more: {
    ...StyleSheet.absoluteFill,
    top: '50%',
    marginTop: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.overPhoto,
  },
}));
