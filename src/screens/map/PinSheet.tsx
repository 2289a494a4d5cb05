import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { SheetSlot } from '@/components/modals/SheetSlot';
import { HeartButton } from '@/components/places/HeartButton';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { PhotoTile } from '@/components/ui/PhotoTile';
import { MeanStars } from '@/components/ui/Stars';
import { Tappable } from '@/components/ui/Tappable';
import { type PinSummary, usePinSummary } from '@/hooks/map/usePins';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useDistanceLabel } from '@/hooks/usePosition';
import { useToday } from '@/hooks/useToday';
import { useGo } from '@/hooks/useGo';
import { placeRemark, placeStanding } from '@/rules/places/listing';
import { firstScreenDrawnAtom } from '@/store/atoms/launch';
import { CORNER, GAP, TOUCH_SIZE, useHasLargeText, useIsShort } from '@/theme';
import { dotted } from '@/utils/text';
import { PlaceButtons } from '../places/PlaceButtons';

interface PinSheetProps {
  /** Left out while no pin is selected. */
  placeId?: string;
  onClose(): void;
}

export function PinSheet({ placeId, onClose }: PinSheetProps) {
  const { change } = usePlaceActions();
  const summary = usePinSummary(placeId);
  const isGone = summary === null;
  useEffect(() => (isGone ? onClose() : undefined), [isGone, onClose]);
  const place = summary?.place;
  return (
    <SheetSlot
      docked
      ahead={useAtomValue(firstScreenDrawnAtom)}
      content={
        place
          ? {
              title: place.name,
              control: (
                <HeartButton
                  filled={place.isFavorite}
                  onPress={() =>
                    change(place, { isFavorite: !place.isFavorite })
                  }
                />
              ),
              onClose,
              children: <PinFacts {...summary} />,
            }
          : null
      }
    />
  );
}

function PinFacts({ place, photos, onlyEntry }: PinSummary) {
  const go = useGo();
  const { thumbnail } = usePhotoUris();
  const distanceTo = useDistanceLabel();
  const [today, short] = [useToday(), useIsShort()];
  const large = useHasLargeText();
  const openEntry = (entryId: string) => go('EntryDetail', { entryId });

  return (
    <Column style={styles.body}>
      <Row gap="sm">
        {place.meanRating !== null && <MeanStars mean={place.meanRating} />}
        <AppText
          kind="detail"
          ink="muted"
          numberOfLines={2}
          style={styles.words}>
          {dotted(
            place.latinName,
            placeStanding(place),
            place.cuisine,
            distanceTo(place) ?? place.city,
          )}
        </AppText>
      </Row>
      {photos.length > 0 && (
        <Row gap="sm" style={styles.photos}>
          {photos.map(photo => (
            <Tappable
              key={photo.id}
              aria-label={photo.dishName}
              style={styles.words}
              onPress={() => openEntry(photo.entryId)}>
              <PhotoTile
                uri={thumbnail(photo)}
                style={[styles.photo, short && styles.low]}
              />
            </Tappable>
          ))}
        </Row>
      )}
      <Row gap="sm" style={large && styles.stacked}>
        <AppText kind="detail" numberOfLines={2} style={!large && styles.words}>
          {onlyEntry?.dishName ?? placeRemark(place, today, true)}
        </AppText>
        <Tappable
          style={styles.open}
          onPress={() =>
            onlyEntry
              ? openEntry(onlyEntry.id)
              : go('Place', { placeId: place.id })
          }>
          <AppText kind="label" ink="accent">
            {onlyEntry ? 'Open entry' : 'Open place'}
          </AppText>
          <Glyph name="chevron-right" size={18} ink="accent" />
        </Tappable>
      </Row>
      <PlaceButtons place={place} />
    </Column>
  );
}

const styles = StyleSheet.create({
  body: { marginTop: -GAP.sm, gap: 2 },
  words: { flex: 1 },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  photos: { paddingTop: 10 },
  photo: { height: 96, borderRadius: CORNER.tile },
  low: { height: 64 },
  open: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -GAP.xs,
  },
});
