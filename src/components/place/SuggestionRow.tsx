import { categoryLabel } from '@/rules/venues/venueCategory';
import { hasPin } from '@/rules/venues/savedVenues';
import type { DistanceUnit } from '@/types/geo';
import type { PlaceSuggestion } from '@/types/venues';
import { distanceLabel } from '@/utils/format';
import { countedEntries, dotted } from '@/utils/text';
import type { GlyphName } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { MeanStars } from '../ui/Stars';
import { PlaceBadge } from './PlaceBadge';

interface SuggestionRowProps {
  place: PlaceSuggestion;
  unit: DistanceUnit;
  onPress(): void;
  /** Gives a venue a bookmark. */
  onWish?(): void;
}

const CATEGORY_ICONS = new Map<string | null, GlyphName>([
  ['cafe', 'coffee'],
  ['bakery', 'shopping-bag'],
  ['pastry', 'shopping-bag'],
  ['fast_food', 'zap'],
  ['bar', 'moon'],
  ['pub', 'moon'],
  ['biergarten', 'sun'],
  ['ice_cream', 'sun'],
]);

export function SuggestionRow({
  place,
  unit,
  onPress,
  onWish,
}: SuggestionRowProps) {
  const { name, category, metres, address, city, saved } = place;
  const pinned = saved && hasPin(saved) ? saved : null;
  const standing =
    pinned &&
    (pinned.entryCount ? countedEntries(pinned.entryCount) : 'Want to try');
  return (
    <ListRow
      title={name}
      subtitle={dotted(
        saved?.closed && 'Closed',
        standing ?? categoryLabel(category),
        metres !== null && distanceLabel(metres, unit),
        address,
        city && !address?.includes(city) && city,
      )}
      icon={pinned ? undefined : (CATEGORY_ICONS.get(category) ?? 'map-pin')}
      leading={pinned && <PlaceBadge rating={pinned.bestRating} />}
      detail={
        pinned?.meanRating ? <MeanStars mean={pinned.meanRating} /> : null
      }
      control={
        onWish &&
        !pinned && (
          <IconButton
            icon="bookmark"
            look="quiet"
            label={`Want to try ${name}`}
            onPress={onWish}
          />
        )
      }
      onPress={onPress}
    />
  );
}
