import { ActivityIndicator, View } from 'react-native';
import { CORNER, GAP, themedStyles, usePalette } from '@/theme';
import type { PhotoSource } from '@/types/photos';
import { ChipStrip, Row } from '../layout/Stack';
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
      disabled={busy}
      onPress={() => onAdd(source)}
      style={[styles.box, empty && styles.wide]}>
      <Glyph name={SOURCES[source].icon} size={24} ink="coral" />
      <AppText kind={empty ? 'label' : 'small'} centred>
        {SOURCES[source].text}
      </AppText>
    </Tappable>
  ));

  if (empty) {
    return <Row gap="sm">{buttons}</Row>;
  }
  return (
    <ChipStrip>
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
        <View style={styles.box}>
          <ActivityIndicator aria-label="Adding photos" color={coral} />
        </View>
      )}
      {buttons}
    </ChipStrip>
  );
}

const SIDE = 96;

const useStyles = themedStyles(palette => ({
  box: {
    minWidth: SIDE,
    minHeight: SIDE,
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
  wide: { flex: 1 },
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
