import { StyleSheet, View } from 'react-native';
import { CORNER, GAP, useHasLargeText } from '@/theme';
import { ActionButton } from '../forms/ActionButton';
import { useCardStyles } from '../layout/Card';
import { AppText } from '../ui/AppText';
import { PhotoTile } from '../ui/PhotoTile';
import { MeanStars } from '../ui/Stars';
import { Tappable } from '../ui/Tappable';

interface PickCardProps {
  name: string;
  latinName?: string | null;
  reason: string;
  /** Its mean rating, or words for why it has none. */
  standing: number | string;
  distance: string;
  thumbnailUri: string | null;
  onOpen(): void;
  onDirections(): void;
}

export function PickCard({
  name,
  latinName,
  reason,
  standing,
  distance,
  thumbnailUri,
  onOpen,
  onDirections,
}: PickCardProps) {
  const large = useHasLargeText();
  return (
    <View style={useCardStyles().card}>
      <Tappable onPress={onOpen} style={[styles.main, large && styles.stacked]}>
        <View style={styles.words}>
          <AppText kind="heading" numberOfLines={2}>
            {name}
          </AppText>
          {latinName ? (
            <AppText kind="detail" numberOfLines={2}>
              {latinName}
            </AppText>
          ) : null}
          <AppText kind="detail" ink="muted" numberOfLines={5}>
            {reason}
          </AppText>
        </View>
        <PhotoTile
          uri={thumbnailUri}
          style={large ? styles.photoAbove : styles.photo}
        />
      </Tappable>
      <View style={styles.foot}>
        <View style={styles.facts}>
          {typeof standing === 'number' ? (
            <MeanStars mean={standing} />
          ) : (
            <AppText kind="label">{standing}</AppText>
          )}
          <AppText kind="detail" ink="muted">
            {distance}
          </AppText>
        </View>
        <ActionButton
          kind="text"
          icon="navigation"
          text="Directions"
          onPress={onDirections}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  main: { flexDirection: 'row', gap: 12, padding: 14, paddingBottom: 0 },
  photo: { width: 88, height: 88, borderRadius: CORNER.tile },
  stacked: { flexDirection: 'column-reverse' },
  photoAbove: { height: 128, borderRadius: CORNER.tile },
  words: { flexGrow: 1, flexShrink: 1, gap: GAP.xs },
  facts: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingLeft: 14,
    padding: GAP.xs,
  },
});
