import { useNavigation } from '@react-navigation/native';
import { IconButton } from '@/components/ui/IconButton';

export function AddEntryButton() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="plus"
      look="primary"
      label="Add entry"
      onPress={() => navigation.navigate('EntryEditor')}
    />
  );
}
