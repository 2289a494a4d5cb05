import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, themedStyles } from '@/theme';
import { starsLabel } from '@/rules/labels';
import { SelectMark } from '../selection/SelectMark';
import { AppText } from '../ui/AppText';
import { PhotoTile } from '../ui/PhotoTile';
import { StarShapes } from '../ui/Stars';
import { Tappable } from '../ui/Tappable';
import { type EntryCardProps, entryGestures } from './EntryCard';

/** An entry in the photo grid. One with no photo shows its name instead. */
export function EntryTile(props: EntryCardProps) {
  const { entry, thumbnailUri, ticked } = props;
  const styles = useStyles();
  return (
    <Tappable
      aria-label={`${entry.dishName}, ${starsLabel(entry.rating)}, ${entry.place.name}`}
      {...entryGestures(props)}
      style={styles.tile}>
      {thumbnailUri ? (
        <PhotoTile uri={thumbnailUri} style={StyleSheet.absoluteFill} />
      ) : (
        <AppText kind="label" numberOfLines={3} style={styles.name}>
          {entry.dishName}
        </AppText>
      )}
      <View style={styles.badge}>
        <StarShapes filled={1} total={1} size={12} />
        <AppText kind="small" ink="onPhoto">
          {entry.rating}
        </AppText>
      </View>
      {ticked !== undefined && (
        <SelectMark ticked={ticked} style={styles.mark} />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    aspectRatio: 1,
    borderRadius: CORNER.control,
    backgroundColor: palette.coralTint,
    overflow: 'hidden',
  },
  name: { flexShrink: 1, minHeight: 0, margin: GAP.sm, marginBottom: 0 },
  mark: { position: 'absolute', right: 6, bottom: 6 },
  badge: {
    alignSelf: 'flex-start',
    margin: 6,
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: CORNER.round,
    backgroundColor: palette.overPhoto,
  },
}));
