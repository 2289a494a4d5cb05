import { useNavigation } from '@react-navigation/native';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/ui/ListRow';
import { useWaitingCount } from '@/hooks/import/useWaitingPlaces';
import { counted } from '@/utils/text';

export function ImportSection() {
  const navigation = useNavigation();
  const waiting = useWaitingCount();
  return (
    <Group title="From other apps">
      <ListRow
        icon="download"
        title="Import"
        subtitle="Google Maps, Mapstr, map files or a spreadsheet"
        onPress={() => navigation.navigate('Import')}
      />
      {waiting > 0 && (
        <ListRow
          icon="map-pin"
          title="Needs a pin"
          subtitle={`${counted(waiting, 'imported place is', 'imported places are')} not on your map yet`}
          onPress={() => navigation.navigate('NeedsPin')}
        />
      )}
    </Group>
  );
}
