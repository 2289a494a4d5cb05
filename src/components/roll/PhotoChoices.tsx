import { View } from 'react-native';
import { CORNER, GAP, themedStyles } from '@/theme';
import { Glyph } from '../ui/Glyph';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';

interface PhotoChoicesProps {
  photos: { id: string; uri: string | null }[];
  chosen: string[];
  onToggle(id: string): void;
}

export function PhotoChoices({ photos, chosen, onToggle }: PhotoChoicesProps) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {photos.map(({ id, uri }, index) => {
        const checked = chosen.includes(id);
        return (
          <Tappable
            key={id}
            role="checkbox"
            aria-checked={checked}
            aria-label={`Photo ${index + 1}`}
            onPress={() => onToggle(id)}
            style={styles.cell}>
            <PhotoTile uri={uri} style={styles.photo} />
            <View style={[styles.tick, checked && styles.ticked]}>
              {checked && <Glyph name="check" size={16} ink="onAccent" />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP.xs },
  cell: { width: '33.3%', padding: GAP.xs },
  photo: { aspectRatio: 1, borderRadius: CORNER.tile },
  tick: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: palette.onPhoto,
    borderRadius: CORNER.round,
    backgroundColor: palette.scrim,
  },
  ticked: { backgroundColor: palette.accent },
}));
