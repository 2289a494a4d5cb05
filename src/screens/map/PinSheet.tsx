import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { ButtonRow, Column, Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/modals/Sheet';
import { AppText } from '@/components/ui/AppText';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { MeanStars } from '@/components/ui/Stars';
import { Tappable } from '@/components/ui/Tappable';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { usePlace } from '@/hooks/places/usePlace';
import { useDistanceLabel } from '@/hooks/usePosition';
import { CORNER } from '@/theme';
import { countedEntries, dotted } from '@/utils/text';
import { DirectionsButton } from '../places/DirectionsButton';

interface PinSheetProps {
  placeId: string;
  onClose(): void;
}

export function PinSheet({ placeId, onClose }: PinSheetProps) {
  const navigation = useNavigation();
  const { thumbnail } = usePhotoUris();
  const distanceTo = useDistanceLabel();
  const { data } = usePlace(placeId);
  if (!data) {
    return null;
  }
  const { place, bestEntry, latestPhoto } = data;
  const onlyEntry = place.entryCount === 1 && bestEntry;

  function open() {
    onClose();
    if (onlyEntry) {
      navigation.navigate('EntryDetail', { entryId: onlyEntry.id });
    } else {
      navigation.navigate('Place', { placeId });
    }
  }

  return (
    <Sheet title={place.name} onClose={onClose}>
      <Tappable onPress={open}>
        <Row gap="md">
          <Column fill gap="xs">
            <Row gap="sm" style={styles.wrapping}>
              {place.meanRating !== null && (
                <MeanStars mean={place.meanRating} />
              )}
              <AppText kind="label" ink="muted">
                {dotted(
                  bestEntry ? countedEntries(place.entryCount) : 'Want to try',
                  place.closed && 'Closed',
                )}
              </AppText>
            </Row>
            <AppText kind="item" numberOfLines={3}>
              {bestEntry?.dishName ??
                (place.notes || 'Nothing logged here yet')}
            </AppText>
            <AppText kind="detail" ink="muted" numberOfLines={2}>
              {dotted(place.address ?? place.city, distanceTo(place))}
            </AppText>
          </Column>
          {bestEntry && (
            <PhotoTile uri={thumbnail(latestPhoto)} style={styles.photo} />
          )}
        </Row>
      </Tappable>
      <ButtonRow>
        <ActionButton
          kind="outlined"
          text={onlyEntry ? 'Open entry' : 'Open place'}
          grow={1}
          onPress={open}
        />
        <DirectionsButton place={place} />
      </ButtonRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexWrap: 'wrap' },
  photo: { width: 104, height: 104, borderRadius: CORNER.tile },
});
