import { useNavigation } from '@react-navigation/native';
import { Group } from '@/components/layout/Group';
import { ListRow } from '@/components/ui/ListRow';

export function ImportSection() {
  const navigation = useNavigation();
  return (
    <Group title="From other apps">
      <ListRow
        icon="download"
        title="Import"
        subtitle="Google Maps, Beli, a spreadsheet, a pasted list and more"
        onPress={() => navigation.navigate('Import')}
      />
    </Group>
  );
}
