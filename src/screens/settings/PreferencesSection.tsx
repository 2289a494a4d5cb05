import { useState } from 'react';
import { Segments } from '@/components/forms/Segments';
import { Group } from '@/components/layout/Group';
import { MenuSheet } from '@/components/modals/MenuSheet';
import { ListRow } from '@/components/ui/ListRow';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import {
  nearestWatchRadius,
  watchRadiusChoices,
  watchRadiusLabel,
} from '@/rules/watch/watchRadius';

const APPEARANCES = [
  { value: 'system', text: 'System' },
  { value: 'light', text: 'Light' },
  { value: 'dark', text: 'Dark' },
] as const;

const UNITS = [
  { value: 'km', text: 'km' },
  { value: 'mi', text: 'mi' },
] as const;

export function PreferencesSection() {
  const update = useUpdatePreferences();
  const unit = usePreference('distanceUnit');
  const radiusKm = usePreference('watchRadiusKm');
  const [choosingRadius, setChoosingRadius] = useState(false);
  return (
    <>
      <Group title="Appearance">
        <Segments
          label="Appearance"
          options={APPEARANCES}
          value={usePreference('appearance')}
          onChange={appearance => update({ appearance })}
        />
      </Group>
      <Group title="Distance">
        <ListRow
          icon="compass"
          title="Units"
          control={
            <Segments
              label="Units"
              options={UNITS}
              value={unit}
              onChange={distanceUnit =>
                update({
                  distanceUnit,
                  watchRadiusKm: nearestWatchRadius(radiusKm, distanceUnit),
                })
              }
            />
          }
        />
        <ListRow
          icon="watch"
          title="Watch radius"
          subtitle={`Favourites within ${watchRadiusLabel(radiusKm, unit)}`}
          onPress={() => setChoosingRadius(true)}
        />
      </Group>
      {choosingRadius && (
        <MenuSheet
          title="Watch radius"
          onClose={() => setChoosingRadius(false)}
          items={watchRadiusChoices(unit).map(km => ({
            title: watchRadiusLabel(km, unit),
            choice: {
              role: 'radio',
              checked: km === nearestWatchRadius(radiusKm, unit),
            },
            onPress: () => update({ watchRadiusKm: km }),
          }))}
        />
      )}
    </>
  );
}
