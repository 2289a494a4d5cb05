import { isLatin } from '@/rules/venues/names';
import { categoryLabel } from '@/rules/venues/venueCategory';
import type { DistanceUnit } from '@/types/geo';
import type { PlaceSuggestion } from '@/types/venues';
import { distanceLabel, whereLabel } from '@/rules/labels';
import { countedEntries, dotted } from '@/utils/text';
import type { GlyphName } from '../ui/Glyph';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { MeanStars } from '../ui/Stars';
import { PlaceBadge } from './PlaceBadge';

interface SuggestionRowProps {
  place: PlaceSuggestion;
  unit: DistanceUnit;
  /** Gives the guessed reading of a name that has no Latin one, to say why it was found. */
  showReading?: boolean;
  /** True or false makes it a checkbox. */
  checked?: boolean;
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
  showReading,
  checked,
  onPress,
  onWish,
}: SuggestionRowProps) {
  const { name, category, metres, saved } = place;
  const pinned = saved?.hasPin ? saved : null;
  const standing =
    pinned &&
    (pinned.entryCount ? countedEntries(pinned.entryCount) : 'Want to try');
  const reading =
    showReading && !isLatin(name) && place.spellings?.split(', ')[0];
  return (
    <ListRow
      title={name}
      otherTitle={place.latinName ?? (reading ? `Perhaps “${reading}”` : null)}
      subtitle={dotted(
        saved?.closed && 'Closed',
        standing ?? place.cuisine ?? categoryLabel(category),
        metres !== null && distanceLabel(metres, unit),
        whereLabel(place),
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
      choice={checked === undefined ? undefined : { role: 'checkbox', checked }}
      onPress={onPress}
    />
  );
}
