import { useState } from 'react';
import { MapNotice } from '@/components/feedback/MapNotice';
import { MenuSheet } from '@/components/modals/MenuSheet';
import type { HomeMap } from '@/hooks/map/useHomeMap';
import { useMatches } from '@/hooks/map/usePins';
import { cityTitle } from '@/rules/places/cities';
import { NO_PIN_FILTER } from '@/store/atoms/map';
import type { PinFilter, Viewport } from '@/types/pins';
import type { CityArea, CityCount } from '@/types/places';
import { counted, grouped } from '@/utils/text';

interface MatchCountProps {
  map: HomeMap;
  viewport: Viewport;
  filter: PinFilter;
}

const NEAREST_CITIES = 30;

/** How many places a filter matches, and the way to those out of view. */
export function MatchCount({ map, viewport, filter }: MatchCountProps) {
  const [cities, setCities] = useState<CityCount[]>();
  const { data } = useMatches(filter, viewport);
  if (!data) {
    return null;
  }
  const { total, unseen } = data;
  const show = (city?: CityArea) => map.showPins({ ...filter, city });
  const action = total
    ? unseen > 0 && {
        text: `${grouped(unseen)} out of view`,
        onPress: () =>
          map.withUnseenCities(filter, found =>
            found.length > 1 ? setCities(found) : show(found[0]),
          ),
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
      {cities && (
        <MenuSheet
          title="Out of view"
          onClose={() => setCities(undefined)}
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
