import { ActivityIndicator, ScrollView, View } from 'react-native';
import { CORNER, GAP, themedStyles, TOUCH_SIZE, usePalette } from '@/theme';
import type { PhotoSource } from '@/types/photos';
import { Column, Row } from '../layout/Stack';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';

interface PhotoTrayProps {
  uris: (string | null)[];
  sources: PhotoSource[];
  busy: boolean;
  onAdd(source: PhotoSource): void;
  onOpen(index: number): void;
}

const SOURCES = {
  camera: { icon: 'camera', text: 'Take photo' },
  library: { icon: 'image', text: 'Choose photos' },
} as const;

export function PhotoTray({
  uris,
  sources,
  busy,
  onAdd,
  onOpen,
}: PhotoTrayProps) {
  const styles = useStyles();
  const { coral } = usePalette();
  const empty = !uris.length && !busy;

  const buttons = sources.map(source => (
    <Tappable
      key={source}
      aria-label={SOURCES[source].text}
      disabled={busy}
      onPress={() => onAdd(source)}
      style={[styles.box, empty && styles.wide]}>
      <Glyph name={SOURCES[source].icon} size={empty ? 24 : 20} ink="coral" />
      {empty && (
        <AppText kind="label" centred>
          {SOURCES[source].text}
        </AppText>
      )}
    </Tappable>
  ));

  if (empty) {
    return <Row gap="sm">{buttons}</Row>;
  }
  return (
    <Row gap="sm">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.strip}
        contentContainerStyle={styles.photos}>
        {uris.map((uri, index) => (
          <Tappable
            key={uri ?? index}
            aria-label={`Photo ${index + 1}${index ? '' : ', the cover'}`}
            onPress={() => onOpen(index)}>
            <PhotoTile uri={uri} style={styles.photo} />
            <View style={styles.badge}>
              {index === 0 && uris.length > 1 && (
                <AppText kind="small" ink="onPhoto">
                  Cover
                </AppText>
              )}
              <Glyph name="more-horizontal" size={16} ink="onPhoto" />
            </View>
          </Tappable>
        ))}
        {busy && (
          <View style={[styles.box, styles.photo]}>
            <ActivityIndicator aria-label="Adding photos" color={coral} />
          </View>
        )}
      </ScrollView>
      <Column gap="sm">{buttons}</Column>
    </Row>
  );
}

const SIDE = 2 * TOUCH_SIZE + GAP.sm;

const useStyles = themedStyles(palette => ({
  box: {
    minWidth: 56,
    minHeight: TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.fieldLine,
    borderRadius: CORNER.tile,
  },
  wide: { flex: 1, minHeight: SIDE },
  strip: { flexGrow: 0 },
  photos: { gap: GAP.sm },
  photo: { width: SIDE, height: SIDE, borderRadius: CORNER.tile },
  badge: {
    position: 'absolute',
    top: GAP.xs,
    right: GAP.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: CORNER.round,
    backgroundColor: palette.overPhoto,
  },
}));
