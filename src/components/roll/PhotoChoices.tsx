import { StyleSheet, View } from 'react-native';
import { CORNER, GAP } from '@/theme';
import { selectable, SelectMark } from '../selection/SelectMark';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';

export const PHOTOS_ACROSS = 3;

interface PhotoChoicesProps {
  photos: { id: string; label: string; uri: string | null }[];
  chosen: string[];
  onToggle(id: string): void;
}

export function PhotoChoices({ photos, chosen, onToggle }: PhotoChoicesProps) {
  return (
    <View style={styles.grid}>
      {photos.map(({ id, label, uri }) => (
        <Tappable
          key={id}
          {...selectable(chosen.includes(id))}
          aria-label={label}
          onPress={() => onToggle(id)}
          style={styles.cell}>
          <PhotoTile uri={uri} style={styles.photo} />
          <SelectMark ticked={chosen.includes(id)} style={styles.mark} />
        </Tappable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GAP.xs },
  cell: { width: '33.3%', padding: GAP.xs },
  photo: { aspectRatio: 1, borderRadius: CORNER.tile },
  mark: { position: 'absolute', top: 10, right: 10 },
});
