import { useState } from 'react';
import { MapNotice } from '@/components/feedback/MapNotice';
import { MenuSheet } from '@/components/modals/MenuSheet';
import type { HomeMap } from '@/hooks/map/useHomeMap';
import { useMatches } from '@/hooks/map/usePins';
import { cityTitle } from '@/rules/places/cities';
import { NO_PIN_FILTER } from '@/store/atoms/map';
import type { PinFilter, Viewport } from '@/types/pins';
import type { CityArea } from '@/types/places';
import { counted, grouped } from '@/utils/text';

interface MatchCountProps {
  map: HomeMap;
  viewport: Viewport;
  filter: PinFilter;
}

const NEAREST_CITIES = 30;

/** How many places a filter matches, and the way to those out of view. */
export function MatchCount({ map, viewport, filter }: MatchCountProps) {
  const [choosing, setChoosing] = useState(false);
  const { data } = useMatches(filter, viewport);
  if (!data) {
    return null;
  }
  const { total, unseen, cities } = data;
  const show = (city?: CityArea) => map.showPins({ ...filter, city });
  const action = total
    ? unseen > 0 && {
        text: `${grouped(unseen)} out of view`,
        onPress: () =>
          cities.length > 1 ? setChoosing(true) : show(cities[0]),
      }
    : { text: 'Clear filters', onPress: () => map.applyFilter(NO_PIN_FILTER) };

  return (
    <>
      <MapNotice
        text={
          total
            ? counted(total, 'place matches', 'places match')
            : 'No places match'
        }
        action={action}
      />
      {choosing && (
        <MenuSheet
          title="Out of view"
          onClose={() => setChoosing(false)}
          items={cities.slice(0, NEAREST_CITIES).map(city => ({
            icon: 'map',
            title: cityTitle(city),
            subtitle: counted(city.count, 'place'),
            onPress: () => show(city),
          }))}
        />
      )}
    </>
  );
}
