import { View } from 'react-native';
import { themedStyles } from '@/theme';
import { Glyph, type GlyphName } from './Glyph';
import { ROW_PHOTO } from './PhotoRow';

/** Stands where a row's thumbnail would. */
export function GlyphTile({ name, grey }: { name: GlyphName; grey?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, grey && styles.grey]}>
      <Glyph name={name} size={24} ink={grey ? 'muted' : 'coral'} />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  tile: {
    ...ROW_PHOTO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.coralTint,
  },
  grey: { backgroundColor: palette.tile },
}));
