import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
} from 'react-native-zoom-toolkit';
import { Row } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useEntry } from '@/hooks/entries/useEntry';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { GAP } from '@/theme';
import type { Photo } from '@/types/journal';
import type { ScreenProps } from '@/types/routes';

export function PhotoViewerScreen({
  navigation,
  route,
}: ScreenProps<'PhotoViewer'>) {
  const entry = useEntry(route.params.entryId).data;
  const photos = entry?.photos ?? [];
  const uris = usePhotoUris();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const gallery = useRef<GalleryRefType>(null);
  const first = Math.max(
    0,
    photos.findIndex(photo => photo.id === route.params.photoId),
  );
  const [index = first, setIndex] = useState<number>();
  const step = (by: number) =>
    gallery.current?.setIndex((index + by + photos.length) % photos.length);

  const picture = (photo: Photo) =>
    photo.localUri ? (
      <Image
        source={uris.full(photo)}
        accessibilityLabel={`Photo of ${entry?.dishName}`}
        cachePolicy="memory"
        allowDownscaling={false}
        draggable={false}
        style={fitContainer(photo.width / photo.height, window)}
      />
    ) : (
      <AppText ink="onPhoto">This photo is still in your cloud.</AppText>
    );

  return (
    <View style={styles.screen}>
      <StatusBar barStyle="light-content" />
      {photos.length > 0 && (
        <Gallery
          ref={gallery}
          data={photos}
          initialIndex={first}
          keyExtractor={photo => photo.id}
          renderItem={picture}
          onIndexChange={setIndex}
          onSwipe={direction => direction === 'down' && navigation.goBack()}
        />
      )}
      <View style={[styles.close, { top: insets.top + GAP.sm }]}>
        <IconButton
          icon="x"
          look="overPhoto"
          label="Close"
          onPress={navigation.goBack}
        />
      </View>
      {photos.length > 1 && (
        <Row
          gap="md"
          style={[styles.pager, { bottom: insets.bottom + GAP.md }]}>
          <IconButton
            icon="chevron-left"
            look="overPhoto"
            label="Previous photo"
            onPress={() => step(-1)}
          />
          <AppText kind="label" ink="onPhoto">
            {index + 1} of {photos.length}
          </AppText>
          <IconButton
            icon="chevron-right"
            look="overPhoto"
            label="Next photo"
            onPress={() => step(1)}
          />
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  close: { position: 'absolute', left: 12 },
  pager: { position: 'absolute', alignSelf: 'center' },
});
