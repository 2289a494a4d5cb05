import { useNavigation } from '@react-navigation/native';
import { ListRow } from '@/components/ui/ListRow';
import { useRecoveryStanding } from '@/hooks/recovery/useRecovery';
import { counted, dotted } from '@/utils/text';

/** Shows for as long as a recovery has left something on the device. */
export function RecoveryRow() {
  const navigation = useNavigation();
  const { strayPhotos, damagedBytes } = useRecoveryStanding().data ?? {};
  const leftovers = dotted(
    !!strayPhotos && `${counted(strayPhotos, 'photo')} without an entry`,
    !!damagedBytes && 'A damaged file, set aside',
  );
  return leftovers ? (
    <ListRow
      icon="life-buoy"
      title="Recovery"
      subtitle={leftovers}
      onPress={() => navigation.navigate('Recovery')}
    />
  ) : null;
}
