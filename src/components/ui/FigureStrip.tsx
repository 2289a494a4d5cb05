import { View } from 'react-native';
import { CORNER, GAP, themedStyles } from '@/theme';
import { grouped } from '@/utils/text';
import { AppText } from './AppText';
import { StarShapes } from './Stars';
import { Tappable } from './Tappable';

export interface Figure {
  value: string;
  caption: string;
  /** Puts a star before the value. */
  starred?: boolean;
  onPress?(): void;
}

export const countFigure = (
  count: number,
  one: string,
  many = `${one}s`,
): Figure => ({
  value: grouped(count),
  caption: count === 1 ? one : many,
});

/** A few figures side by side on one grey strip. */
export function FigureStrip({
  figures,
}: {
  figures: (Figure | null | false)[];
}) {
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {figures.map(figure => {
        if (!figure) {
          return null;
        }
        const { value, caption, starred, onPress } = figure;
        const key = `${value} ${caption}`;
        const number = <AppText kind="figure">{value}</AppText>;
        const content = (
          <>
            {starred ? (
              <View style={styles.value}>
                <StarShapes filled={1} total={1} size={20} />
                {number}
              </View>
            ) : (
              number
            )}
            <AppText kind="small" ink="muted" centred>
              {caption}
            </AppText>
          </>
        );
        return onPress ? (
          <Tappable key={key} onPress={onPress} style={styles.figure}>
            {content}
          </Tappable>
        ) : (
          <View key={key} accessible style={styles.figure}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CORNER.tile,
    backgroundColor: palette.tile,
  },
  figure: {
    flexGrow: 1,
    minWidth: 68,
    alignItems: 'center',
    paddingVertical: 10,
    paddingHorizontal: GAP.sm,
  },
  value: { flexDirection: 'row', alignItems: 'center', gap: GAP.xs },
}));
