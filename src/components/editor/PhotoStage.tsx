import { type ReactNode, useState } from 'react';
import {
  ActivityIndicator,
  type LayoutChangeEvent,
  ScrollView,
  View,
} from 'react-native';
import {
  CAPPED_TEXT,
  CORNER,
  GAP,
  themedStyles,
  useIsShort,
  usePalette,
} from '@/theme';
import type { PhotoSource } from '@/types/photos';
import { AppText } from '../ui/AppText';
import { Glyph } from '../ui/Glyph';
import { GlyphCircle } from '../ui/GlyphCircle';
import { IconButton, type IconButtonProps } from '../ui/IconButton';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';

interface PhotoStageProps {
  /** The cover first. */
  photos: { id: string; uri: string | null }[];
  sources: PhotoSource[];
  busy: boolean;
  /** Another way in, offered while there is no photo. */
  alternative?: IconButtonProps;
  /** Lies on the foot of the cover. */
  children: ReactNode;
  onAdd(source: PhotoSource): void;
  onOpen(photoId: string): void;
}

const SOURCES = {
  camera: { icon: 'camera', label: 'Take photo' },
  library: { icon: 'image', label: 'Choose photos' },
} as const;

/** How much of the second photo shows beside the cover. */
const PEEK = 112;

/** The head of the editor: the cover large, the other photos beside it, and the ways to add one. */
export function PhotoStage(props: PhotoStageProps) {
  const { photos, sources, busy, alternative, onAdd, onOpen } = props;
  const styles = useStyles();
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const measure = (event: LayoutChangeEvent) =>
    setWidth(event.nativeEvent.layout.width);
  const height = useIsShort() ? 140 : Math.max(188, width * 0.4);
  const buttons = sources.map(source => ({
    ...SOURCES[source],
    onPress: () => onAdd(source),
  }));
  const spinner = (color: string) => (
    <ActivityIndicator aria-label="Adding photos" color={color} />
  );

  if (!photos.length) {
    return (
      <View key="blank" style={styles.blank}>
        {busy
          ? spinner(palette.coral)
          : [...buttons, ...(alternative ? [alternative] : [])].map(way => (
              <Tappable
                key={way.label}
                onPress={way.onPress}
                style={styles.way}>
                <GlyphCircle name={way.icon} size={48} />
                <AppText kind="label" centred {...CAPPED_TEXT}>
                  {way.label}
                </AppText>
              </Tappable>
            ))}
      </View>
    );
  }

  const coverWidth = photos.length > 1 ? width - PEEK - GAP.xs : width;
  return (
    <View onLayout={measure} style={[styles.stage, { height }]}>
      <ScrollView
        key={photos[0]?.id}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.photos}>
        {photos.map(({ id, uri }, index) => (
          <Tappable
            key={id}
            aria-label={`Photo ${index + 1}${photos.length > 1 ? `/${photos.length}` : ''}${index ? '' : ', the cover'}`}
            onPress={() => onOpen(id)}>
            <PhotoTile
              uri={uri}
              style={{
                height,
                width: Math.max(height, index ? 0 : coverWidth),
              }}
            />
            <View style={styles.badge}>
              {photos.length > 1 && (
                <AppText kind="small" ink="onPhoto">
                  {index + 1}/{photos.length}
                </AppText>
              )}
              <Glyph name="more-horizontal" size={16} ink="onPhoto" />
            </View>
          </Tappable>
        ))}
      </ScrollView>
      <View style={styles.foot}>
        <View style={styles.lead}>{props.children}</View>
        {busy ? (
          <View style={styles.waiting}>{spinner(palette.onPhoto)}</View>
        ) : (
          buttons.map(button => (
            <IconButton key={button.icon} look="overPhoto" {...button} />
          ))
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  blank: {
    minHeight: 112,
    flexDirection: 'row',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.fieldLine,
    borderRadius: CORNER.card,
  },
  way: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GAP.sm,
    paddingTop: 18,
    paddingBottom: 12,
  },
  stage: { borderRadius: CORNER.card, overflow: 'hidden' },
  photos: { gap: GAP.xs },
  badge: {
    position: 'absolute',
    top: GAP.sm,
    right: GAP.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
    paddingHorizontal: GAP.sm,
    paddingVertical: GAP.xs,
    borderRadius: CORNER.round,
    backgroundColor: palette.overPhoto,
  },
  foot: {
    position: 'absolute',
    left: GAP.sm,
    right: GAP.sm,
    bottom: GAP.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    pointerEvents: 'box-none',
  },
  lead: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  waiting: {
    padding: 12,
    borderRadius: CORNER.round,
    backgroundColor: palette.overPhoto,
  },
}));
