import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoCard } from '@/components/ui/PhotoCard';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { GAP } from '@/theme';
import type { EntrySummary } from '@/types/journal';
import { dotted } from '@/utils/text';

interface YearAgoCardProps {
  dish: EntrySummary;
  onOpen(entryId: string): void;
  onDismiss(): void;
}

export function YearAgoCard({ dish, onOpen, onDismiss }: YearAgoCardProps) {
  const uri = usePhotoUris().full(dish.cover);
  const { name, city } = dish.place;
  return (
    <View style={styles.frame}>
      <PhotoCard
        uri={uri}
        title={dish.dishName}
        caption={dotted(
          'A year ago today',
          name,
          city && !name.endsWith(city) && city,
        )}
        style={styles.card}
        onPress={() => onOpen(dish.id)}
      />
      <View style={styles.dismiss}>
        <IconButton
          icon="x"
          look={uri ? 'overPhoto' : 'quiet'}
          label="Dismiss a year ago today"
          onPress={onDismiss}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginVertical: 6 },
  card: { minHeight: 116 },
  dismiss: { position: 'absolute', top: GAP.xs, right: GAP.xs },
});
