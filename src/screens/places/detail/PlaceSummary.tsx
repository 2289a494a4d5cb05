import { Notice } from '@/components/feedback/Notice';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { countFigure, FigureStrip } from '@/components/ui/FigureStrip';
import type { PlaceHistory } from '@/hooks/places/usePlaceHistory';
import { useDistanceLabel } from '@/hooks/usePosition';
import { categoryLabel } from '@/rules/venues/venueCategory';
import { meanLabel } from '@/rules/insights/wording';
import { priceLabel } from '@/rules/labels';
import { dotted } from '@/utils/text';
import { isUnnamed } from '@/rules/places/placeIdentity';
import { ReplacedTexts } from '../../sync/ReplacedTexts';
import { TagLinks } from '../../tags/TagLinks';
import { PlaceNote } from './PlaceNote';

export function PlaceSummary({
  place,
  tags,
  visits,
  usualBill,
  onEdit,
}: PlaceHistory & { onEdit(sheet: 'edit' | 'note'): void }) {
  const distanceTo = useDistanceLabel();
  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText role="heading" aria-level={2} kind="title">
          {place.name}
        </AppText>
        <AppText kind="detail" ink="muted">
          {dotted(
            place.latinName,
            place.isHome
              ? 'Your home'
              : (place.cuisine ?? categoryLabel(place.category)),
            place.city,
            distanceTo(place),
          )}
        </AppText>
      </Column>
      {!place.externalId &&
        visits.some(visit => isUnnamed(place, visit.dishes)) && (
          <Notice
            icon="map-pin"
            text="This pin is named after a dish."
            action={{ text: 'Name it', onPress: () => onEdit('edit') }}
          />
        )}
      {place.closed && (
        <Notice
          tone="warning"
          icon="slash"
          text="Closed for good. It is left out of suggestions and your watch."
        />
      )}
      {place.isWish && (
        <Notice icon="bookmark" text="You want to try this place." />
      )}
      {!place.hasPin && (
        <Notice text="It has no entries, so it is off the map." />
      )}
      {place.meanRating !== null && (
        <FigureStrip
          figures={[
            {
              value: meanLabel(place.meanRating),
              caption: 'average',
              starred: true,
            },
            countFigure(place.visitCount, 'visit'),
            usualBill
              ? {
                  value: priceLabel(usualBill.amount, usualBill.currency),
                  caption: 'a visit',
                }
              : countFigure(place.entryCount, 'dish', 'dishes'),
          ]}
        />
      )}
      <PlaceNote place={place} onEdit={() => onEdit('note')} />
      <ReplacedTexts recordId={place.id} />
      <TagLinks tags={tags} />
    </Column>
  );
}
