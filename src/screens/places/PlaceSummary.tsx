import { StyleSheet } from 'react-native';
import { Notice } from '@/components/feedback/Notice';
import { Column, Row } from '@/components/layout/Stack';
import { HeartButton } from '@/components/place/HeartButton';
import { AppText } from '@/components/ui/AppText';
import { countStat, StatTiles } from '@/components/ui/StatTiles';
import { usePlaceActions } from '@/hooks/places/usePlaceActions';
import { useDistanceLabel } from '@/hooks/usePosition';
import { categoryLabel } from '@/rules/venues/venueCategory';
import { hasPin } from '@/rules/venues/savedVenues';
import { GAP } from '@/theme';
import type { Place, Tag } from '@/types/journal';
import { dotted } from '@/utils/text';
import { TagLinks } from '../tags/TagLinks';
import { MiniMap } from './MiniMap';

export function PlaceSummary({ place, tags }: { place: Place; tags: Tag[] }) {
  const { change } = usePlaceActions();
  const distanceTo = useDistanceLabel();
  const { meanRating, visitCount } = place;
  return (
    <Column gap="md" style={styles.summary}>
      <Row gap="sm" style={styles.heading}>
        <Column fill gap="xs">
          <AppText role="heading" aria-level={2} kind="title">
            {place.name}
          </AppText>
          <AppText kind="detail" ink="muted">
            {dotted(
              categoryLabel(place.category),
              place.address,
              place.city,
              distanceTo(place),
            )}
          </AppText>
        </Column>
        <HeartButton
          filled={place.isFavorite}
          onPress={() => change(place, { isFavorite: !place.isFavorite })}
        />
      </Row>
      {place.closed && (
        <Notice
          tone="warning"
          icon="slash"
          text="Closed for good. It is left out of suggestions and your watch."
        />
      )}
      {place.wantToTry && !visitCount && (
        <Notice icon="bookmark" text="You want to try this place." />
      )}
      {!hasPin(place) && (
        <Notice text="It has no entries, so it is off the map." />
      )}
      {meanRating !== null && (
        <StatTiles
          tinted
          stats={[
            { value: meanRating.toFixed(1), caption: 'Average' },
            { value: `${place.bestRating}`, caption: 'Best rating' },
            countStat(visitCount, 'Visit', 'Visits'),
          ]}
        />
      )}
      {place.notes ? <AppText selectable>{place.notes}</AppText> : null}
      <TagLinks tags={tags} />
      <MiniMap place={place} />
      {visitCount > 0 && (
        <AppText
          role="heading"
          aria-level={2}
          kind="heading"
          style={styles.dishes}>
          What to order again
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingBottom: GAP.xs },
  heading: { alignItems: 'flex-start' },
  dishes: { marginTop: GAP.sm },
});
