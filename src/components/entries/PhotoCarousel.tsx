import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { CORNER, GAP, themedStyles } from '@/theme';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';

interface PhotoCarouselProps {
  photos: { id: string; uri: string | null; previewUri: string | null }[];
  height: number;
  onOpen(photoId: string): void;
}

export function PhotoCarousel({ photos, height, onOpen }: PhotoCarouselProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [current, setCurrent] = useState(0);
  if (!photos.length) {
    return <PhotoTile uri={null} markSize={56} style={{ height }} />;
  }
  return (
    <View onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event =>
          setCurrent(Math.round(event.nativeEvent.contentOffset.x / width))
        }>
        {photos.map(({ id, uri, previewUri }, index) => (
          <Tappable
            key={id}
            aria-label={`Photo ${index + 1} of ${photos.length}`}
            onPress={() => onOpen(id)}>
            <PhotoTile
              uri={Math.abs(index - current) <= 1 ? uri : previewUri}
              previewUri={previewUri}
              markSize={56}
              style={{ width, height }}
            />
          </Tappable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View style={styles.dots}>
          {photos.map(({ id }, index) => (
            <View
              key={id}
              style={[styles.dot, index !== current && styles.faint]}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  dots: {
    position: 'absolute',
    bottom: CORNER.panel + GAP.sm,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: 6,
    padding: 6,
    borderRadius: CORNER.round,
    backgroundColor: palette.overPhoto,
  },
  dot: {
    width: 6,
    height: 6,
    borderRadius: 3,
    backgroundColor: palette.onPhoto,
  },
  faint: { opacity: 0.45 },
}));
