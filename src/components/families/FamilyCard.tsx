import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dishKey } from '@/rules/search/searchText';
import { GAP } from '@/theme';
import type { FamilySummary } from '@/types/families';
import { starsLabel, placeLabel } from '@/rules/labels';
import { capitalised, countedDishes } from '@/utils/text';
import { useCardStyles } from '../layout/Card';
import { AppText } from '../ui/AppText';
import { PhotoTile } from '../ui/PhotoTile';
import { StarShapes } from '../ui/Stars';
import { Tappable } from '../ui/Tappable';

interface FamilyCardProps {
  family: FamilySummary;
  thumbnailUri: string | null;
  selected?: boolean;
  onPress(familyKey: string): void;
}

export const FamilyCard = memo(function FamilyTile({
  family: { key, name, entryCount, best },
  thumbnailUri,
  selected,
  onPress,
}: FamilyCardProps) {
  const card = useCardStyles();
  return (
    <Tappable
      onPress={() => onPress(key)}
      style={[card.card, styles.card, selected && card.selected]}>
      <PhotoTile uri={thumbnailUri} style={styles.photo} />
      <View style={styles.words}>
        <AppText kind="strong" numberOfLines={2}>
          {capitalised(name)}
        </AppText>
        <AppText kind="small" ink="muted" numberOfLines={1}>
          {countedDishes(entryCount)}
        </AppText>
        <View style={styles.best}>
          <View
            accessible
            role="img"
            aria-label={starsLabel(best.rating)}
            style={styles.best}>
            <StarShapes filled={1} total={1} size={13} />
            <AppText kind="small">{best.rating}</AppText>
          </View>
          <AppText kind="small" numberOfLines={1} style={styles.name}>
            {dishKey(best.dishName) === key
              ? placeLabel(best.place)
              : best.dishName}
          </AppText>
        </View>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, overflow: 'hidden' },
  photo: { aspectRatio: 1.45 },
  words: { gap: 2, paddingHorizontal: 12, paddingVertical: 10 },
  best: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { flex: 1, marginLeft: GAP.xs },
});
