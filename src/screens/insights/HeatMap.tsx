import { useState } from 'react';
import { Group } from '@/components/layout/Group';
import { ChipStrip } from '@/components/layout/Stack';
import { MAP_FRAME, MapFrame } from '@/components/places/MapFrame';
import { Chip } from '@/components/ui/Chip';
import { useCityPoints, useRatedAreas } from '@/hooks/insights/useRatedAreas';
import { useHostViews } from '@/hooks/useCore';
import { cameraFitting } from '@/rules/map/viewport';
import { countryName } from '@/rules/venues/areaNames';
import type { JournalTotals } from '@/services/insights/readInsights';
import { READING_WIDTH, usePalette } from '@/theme';
import type { Point } from '@/types/geo';
import type { Year } from '@/types/insights';

type Area = JournalTotals['areas'][number];

const MAX_OPENING_ZOOM = 14;
const CITIES_OFFERED = 12;
const MARGINS = { top: 44, right: 44, bottom: 44, left: 44 };
const WIDEST = { ...MAP_FRAME, width: READING_WIDTH };

const nameOf = ({ metro, countryCode }: Area) =>
  metro || countryName(countryCode) || 'Elsewhere';
const keyOf = ({ metro, countryCode }: Area) => `${countryCode} ${metro}`;

function AreaMap({
  year,
  points,
  name,
}: {
  year: Year;
  points: Point[];
  name: string;
}) {
  const { MapSurface } = useHostViews();
  const [camera, setCamera] = useState(() =>
    cameraFitting(points, MAP_FRAME, MAX_OPENING_ZOOM, MARGINS),
  );
  return (
    <MapSurface
      interactive
      label={`Map of your average rating by area, starting in ${name}`}
      dark={usePalette().dark}
      initialCamera={camera}
      markers={[]}
      {...useRatedAreas({ camera, size: WIDEST }, year)}
      onCameraChange={setCamera}
    />
  );
}

function CityAreas({ year, city }: { year: Year; city: Area }) {
  const points = useCityPoints(year, {
    metro: city.metro,
    countryCode: city.countryCode,
  });
  return (
    <MapFrame>
      {points && <AreaMap year={year} points={points} name={nameOf(city)} />}
    </MapFrame>
  );
}

export function HeatMap({
  year,
  areas,
}: Pick<JournalTotals, 'year' | 'areas'>) {
  const [chosenKey, setChosenKey] = useState<string>();
  const city = areas.find(area => keyOf(area) === chosenKey) ?? areas[0];
  return (
    city && (
      <Group
        title="Rating by area"
        aside={areas.length > 1 ? null : nameOf(city)}
        gap="sm">
        {areas.length > 1 && (
          <ChipStrip>
            {areas.slice(0, CITIES_OFFERED).map(area => (
              <Chip
                key={keyOf(area)}
                text={nameOf(area)}
                selected={area === city}
                onPress={() => setChosenKey(keyOf(area))}
              />
            ))}
          </ChipStrip>
        )}
        <CityAreas key={keyOf(city) + year} year={year} city={city} />
      </Group>
    )
  );
}
