import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { GAP } from '@/theme';

/** For someone who arrives with a list or a backup. */
export function BringJournal({ onRestore }: { onRestore(): void }) {
  const navigation = useNavigation();
  return (
    <Row style={styles.offers}>
      <Chip
        icon="download"
        text="Import"
        label="Import a list"
        onPress={() => navigation.navigate('Import')}
      />
      <Chip
        icon="rotate-ccw"
        text="Restore"
        label="Restore your journal"
        onPress={onRestore}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  offers: { flexWrap: 'wrap', justifyContent: 'center', columnGap: GAP.sm },
});
