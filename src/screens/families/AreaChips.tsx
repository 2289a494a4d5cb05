import { useState } from 'react';
import { ChipStrip } from '@/components/layout/Stack';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { Chip } from '@/components/ui/Chip';
import { useFindUser } from '@/hooks/usePosition';
import type { RankingArea } from '@/types/families';

interface AreaChipsProps {
  /** Most often first. */
  cities: string[];
  area: RankingArea;
  onChange(area: RankingArea): void;
}

const MAX_CHIPS = 4;

export function AreaChips({ cities, area, onChange }: AreaChipsProps) {
  const findUser = useFindUser();
  const [listing, setListing] = useState(false);
  const near = !!area && 'near' in area;
  const chosen = area && 'city' in area ? area.city : null;
  const first =
    cities.length > MAX_CHIPS ? cities.slice(0, MAX_CHIPS - 1) : cities;

  async function showNear() {
    const fix = await findUser();
    if (fix) {
      onChange({ near: { lat: fix.lat, lng: fix.lng } });
    }
  }

  return (
    <ChipStrip>
      <Chip
        icon="navigation"
        text="Near me"
        selected={near}
        onPress={near ? () => onChange(null) : showNear}
      />
      {(chosen && !first.includes(chosen) ? [chosen, ...first] : first).map(
        city => (
          <Chip
            key={city}
            text={city}
            selected={city === chosen}
            onPress={() => onChange(city === chosen ? null : { city })}
          />
        ),
      )}
      {cities.length > first.length && (
        <Chip
          text="More cities"
          endIcon="chevron-down"
          onPress={() => setListing(true)}
        />
      )}
      {listing && (
        <MenuSheet
          title="Choose a city"
          items={[...cities]
            .sort((one, other) => one.localeCompare(other))
            .map(city => ({
              title: city,
              choice: { role: 'radio', checked: city === chosen },
              onPress: () => onChange({ city }),
            }))}
          onClose={() => setListing(false)}
        />
      )}
    </ChipStrip>
  );
}
