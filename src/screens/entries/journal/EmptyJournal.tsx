import { useNavigation } from '@react-navigation/native';
import { BlankState } from '@/components/feedback/BlankState';

export function EmptyJournal({ title }: { title: string }) {
  const navigation = useNavigation();
  return (
    <BlankState
      icon="map-pin"
      title={title}
      message="Log a dish and you will always find your way back to it."
      action={{
        text: 'Add your first dish',
        onPress: () => navigation.navigate('EntryEditor'),
      }}
    />
  );
}
