import { SwitchRow } from '@/components/forms/SwitchRow';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useHome } from '@/hooks/places/useHome';
import { usePreference, useUpdatePreferences } from '@/hooks/usePreferences';
import { useGo } from '@/hooks/useGo';
import { dotted } from '@/utils/text';

export function LoggingSection() {
  const go = useGo();
  const update = useUpdatePreferences();
  const { home, chooseHome } = useHome();
  return (
    <Group title="Meals">
      <ListRow
        icon="home"
        title={home ? 'Home' : 'Set Home'}
        subtitle={
          home
            ? dotted(home.city, 'Kept out of Tonight and off your watch')
            : 'Log what you cook with one tap'
        }
        onPress={() =>
          home ? go('Place', { placeId: home.id }) : chooseHome()
        }
      />
      <SwitchRow
        icon="eye-off"
        title="Hide calories"
        subtitle="On every screen. Those you have saved are kept."
        value={usePreference('hideCalories')}
        onChange={hideCalories => update({ hideCalories })}
      />
      <SwitchRow
        icon="calendar"
        title="A year ago today"
        subtitle="A dish from that day, at the top of the Journal"
        value={usePreference('showYearAgo')}
        onChange={showYearAgo =>
          update({ showYearAgo, yearAgoDismissedOn: null })
        }
      />
    </Group>
  );
}
