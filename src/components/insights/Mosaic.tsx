import { StyleSheet, View } from 'react-native';
import { chunked } from '@/utils/collections';
import { PhotoTile } from '../ui/PhotoTile';

/** How many photos to show, and how many in a row: the first that there are enough for. */
const LAYOUTS = [
  [12, 4],
  [9, 3],
  [6, 3],
  [4, 2],
  [2, 2],
] as const;

/** As many of the photos as make whole rows. With none it shows our mark. */
export function Mosaic({ uris, height }: { uris: string[]; height: number }) {
  const [count, across] = LAYOUTS.find(([needed]) => uris.length >= needed) ?? [
    1, 1,
  ];
  const tiles = uris.length ? uris.slice(0, count) : [null];
  return (
    <View style={[styles.mosaic, { height }]}>
      {chunked<string | null>(tiles, across).map((row, index) => (
        <View key={index} style={styles.row}>
          {row.map(uri => (
            <PhotoTile key={uri} uri={uri} markSize={56} style={styles.tile} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { gap: 2 },
  row: { flex: 1, flexDirection: 'row', gap: 2 },
  tile: { flex: 1 },
});
