import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import { useRestore } from '@/hooks/archive/useRestore';
import { GAP } from '@/theme';
import { RestoreSheet } from '../../archive/RestoreSheet';

/** For someone who arrives with a list or a backup. */
export function BringJournal() {
  const navigation = useNavigation();
  const restore = useRestore();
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
        onPress={restore.choose}
      />
      <RestoreSheet restore={restore} />
    </Row>
  );
}

const styles = StyleSheet.create({
  offers: { flexWrap: 'wrap', justifyContent: 'center', columnGap: GAP.sm },
});
