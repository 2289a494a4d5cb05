import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER, GAP, themedStyles } from '@/theme';
import { starsLabel } from '@/rules/labels';
import { SelectMark } from '../selection/SelectMark';
import { AppText } from '../ui/AppText';
import { PhotoTile } from '../ui/PhotoTile';
import { Tappable } from '../ui/Tappable';
import { type EntryCardProps, entryGestures } from './EntryCard';

/** An entry in the photo grid. One with no photo shows its name instead. */
export const EntryTile = memo(function Tile(props: EntryCardProps) {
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
      <AppText kind="small" ink="onPhoto" style={styles.badge}>
        {`★ ${entry.rating}`}
      </AppText>
      {ticked !== undefined && (
        <SelectMark ticked={ticked} style={styles.mark} />
      )}
    </Tappable>
  );
});

const useStyles = themedStyles(palette => ({
  tile: {
    flex: 1,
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
    overflow: 'hidden',
    flexShrink: 0,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: CORNER.round,
    backgroundColor: palette.overPhoto,
  },
}));
