import { View } from 'react-native';
import { CORNER, GAP, themedStyles } from '@/theme';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

export interface Stat {
  value: string;
  caption: string;
  icon: GlyphName;
}

export function StatTiles({ stats }: { stats: Stat[] }) {
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {stats.map(({ value, caption, icon }) => (
        <View key={caption} accessible style={styles.tile}>
          <Glyph name={icon} size={18} ink="coral" />
          <AppText kind="strong" centred>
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
}));
