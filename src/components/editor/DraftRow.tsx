import { View } from 'react-native';
import { CORNER, GAP, themedStyles } from '@/theme';
import { ListRow } from '../ui/ListRow';
import { PhotoTile } from '../ui/PhotoTile';

interface DraftRowProps {
  title: string;
  subtitle: string;
  thumbnailUri: string | null;
  onPress(): void;
}

export function DraftRow({ thumbnailUri, ...row }: DraftRowProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <ListRow
        {...row}
        leading={
          <PhotoTile uri={thumbnailUri} markSize={24} style={styles.photo} />
        }
      />
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  box: {
    marginVertical: 6,
    paddingHorizontal: GAP.sm,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.coral,
    borderRadius: CORNER.card,
  },
  photo: { width: 48, height: 48, borderRadius: CORNER.control },
}));
