import { Group } from '@/components/layout/Group';
import { Column } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { Stars } from '@/components/ui/Stars';
import { type Stat, StatTiles } from '@/components/ui/StatTiles';
import { useDistanceLabel } from '@/hooks/usePosition';
import { usePreference } from '@/hooks/usePreferences';
import { useGo } from '@/hooks/useGo';
import { localDay } from '@/rules/meals/mealTime';
import type { Entry } from '@/types/journal';
import {
  dayLabel,
  kcalLabel,
  mealClockLabel,
  mealDateLabel,
  priceLabel,
  whereLabel,
} from '@/rules/labels';
import { dotted } from '@/utils/text';
import { EntryStanding } from '../../families/EntryStanding';
import { MiniMap } from '../../places/MiniMap';
import { NoteText } from '../../places/NoteText';
import { TagLinks } from '../../tags/TagLinks';
import { ReplacedTexts } from '../../sync/ReplacedTexts';
import { MealFacts } from './MealFacts';

function statsOf(entry: Entry, hideCalories: boolean): Stat[] {
  const { caloriesEstimate, priceAmount, currency } = entry;
  const caption = `${dayLabel(localDay(entry), 'EEEE')} ${mealClockLabel(entry)}`;
  const stats: Stat[] = [
    { icon: 'calendar', value: mealDateLabel(entry), caption },
  ];
  if (priceAmount !== null) {
    stats.push({
      icon: 'credit-card',
      value: priceLabel(priceAmount, currency),
      caption: 'price',
    });
  }
  if (caloriesEstimate !== null && !hideCalories) {
    stats.push({
      icon: 'zap',
      value: kcalLabel(caloriesEstimate),
      caption: 'estimate',
    });
  }
  return stats;
}

export function EntryFacts({ entry }: { entry: Entry }) {
  const go = useGo();
  const distanceTo = useDistanceLabel();
  const hideCalories = usePreference('hideCalories');
  const { place } = entry;
  return (
    <>
      <Column gap="sm">
        <TagLinks tags={entry.tags} />
        <AppText selectable role="heading" kind="title">
          {entry.dishName}
        </AppText>
        <Stars rating={entry.rating} size={24} />
      </Column>
      <EntryStanding entryId={entry.id} />
      <StatTiles stats={statsOf(entry, hideCalories)} />
      {entry.notes ? (
        <Group title="Notes">
          <NoteText text={entry.notes} />
        </Group>
      ) : null}
      <ReplacedTexts recordId={entry.id} />
      <MealFacts entry={entry} />
      <Group title="Place" gap="sm">
        <ListRow
          icon={place.isHome ? 'home' : 'map-pin'}
          title={place.name}
          otherTitle={place.latinName}
          subtitle={dotted(
            place.closed && 'Closed',
            whereLabel(place),
            distanceTo(place),
          )}
          onPress={() => go('Place', { placeId: place.id }, 'return')}
        />
        <MiniMap place={place} />
      </Group>
    </>
  );
}
