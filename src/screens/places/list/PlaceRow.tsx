import { Row } from '@/components/layout/Stack';
import { HeartMark } from '@/components/places/HeartButton';
import { GlyphTile } from '@/components/ui/GlyphTile';
import { PhotoRow, type PhotoRowProps } from '@/components/ui/PhotoRow';
import { MeanStars } from '@/components/ui/Stars';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useDistanceLabel } from '@/hooks/usePosition';
import { useToday } from '@/hooks/useToday';
import { placeRemark } from '@/rules/places/listing';
import type { PlaceGlance } from '@/types/places';
import { dotted } from '@/utils/text';

interface PlaceRowProps extends Pick<
  PhotoRowProps,
  'checked' | 'onPress' | 'onLongPress'
> {
  place: PlaceGlance;
  /** Whether the user is in its city. */
  isLocal: boolean;
}

export function PlaceRow({ place, isLocal, ...row }: PlaceRowProps) {
  const distanceTo = useDistanceLabel();
  const uri = usePhotoUris().thumbnail(place.cover);
  const glyph =
    (place.isWish && 'bookmark') || (place.isHome && !uri && 'home');
  const mean = place.meanRating !== null && (
    <MeanStars mean={place.meanRating} />
  );
  return (
    <PhotoRow
      {...row}
      uri={uri}
      picture={glyph ? <GlyphTile name={glyph} /> : undefined}
      title={place.name}
      subtitle={dotted(
        place.closed && 'Closed',
        place.latinName,
        place.city !== place.metro && place.city,
        isLocal && distanceTo(place),
        placeRemark(place, useToday(), isLocal),
      )}
      detail={
        place.isFavorite ? (
          <Row gap="sm">
            <HeartMark />
            {mean}
          </Row>
        ) : (
          mean
        )
      }
    />
  );
}
