import { View } from 'react-native';
import { CORNER, GAP, themedStyles } from '@/theme';
import { grouped } from '@/utils/text';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

export interface Stat {
  value: string;
  caption: string;
  icon?: GlyphName;
}

export const countStat = (count: number, one: string, many: string): Stat => ({
  value: grouped(count),
  caption: count === 1 ? one : many,
});

export function StatTiles({
  stats,
  tinted,
}: {
  stats: Stat[];
  tinted?: boolean;
}) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {stats.map(({ value, caption, icon }) => (
        <View
          key={caption}
          accessible
          style={[styles.tile, tinted && styles.tinted]}>
          {icon && <Glyph name={icon} size={18} ink="coral" />}
          <AppText kind={icon ? 'strong' : 'figure'} centred>
            {value}
          </AppText>
          <AppText kind="small" ink="muted" centred>
            {caption}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP.sm },
  tile: {
    flexGrow: 1,
    minWidth: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 12,
    paddingHorizontal: GAP.sm,
    borderRadius: CORNER.tile,
    backgroundColor: palette.tile,
  },
  tinted: { backgroundColor: palette.coralTint },
}));
