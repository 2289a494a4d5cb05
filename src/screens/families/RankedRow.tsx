import { StyleSheet, View } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { IconButton } from '@/components/ui/IconButton';
import { PhotoRow } from '@/components/ui/PhotoRow';
import { Stars } from '@/components/ui/Stars';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { TOUCH_SIZE } from '@/theme';
import type { EntrySummary } from '@/types/journal';
import { mealDateLabel, placeLabel, starsLabel } from '@/rules/labels';
import { isUnnamed } from '@/rules/places/placeIdentity';
import { dotted } from '@/utils/text';

interface RankedRowProps {
  entry: EntrySummary;
  rank: number;
  /** Its city, or how far away it is. */
  whereabouts: string | null;
  /** For a dish that is listed more than once at its place. */
  dated: boolean;
  /** Given while the order is being changed. A move that is left out is not possible. */
  moves?: { up?(): void; down?(): void };
  onPress(): void;
}

const WAYS = ['up', 'down'] as const;

export function RankedRow({
  entry,
  rank,
  whereabouts,
  dated,
  moves,
  onPress,
}: RankedRowProps) {
  const { thumbnail } = usePhotoUris();
  const row = (
    <PhotoRow
      rank={rank}
      uri={thumbnail(entry.cover)}
      title={entry.dishName}
      subtitle={dotted(
        moves && starsLabel(entry.rating),
        dated && mealDateLabel(entry),
        !isUnnamed(entry.place, [entry]) && placeLabel(entry.place),
        !moves && whereabouts,
      )}
      detail={!moves && <Stars rating={entry.rating} size={14} />}
      onPress={onPress}
    />
  );
  return moves ? (
    <Row>
      <Column fill>{row}</Column>
      {WAYS.map(way => (
        <View key={way} style={styles.slot}>
          {moves[way] && (
            <IconButton
              icon={`arrow-${way}`}
              look="quiet"
              label={`Move ${entry.dishName} ${way}`}
              onPress={moves[way]}
            />
          )}
        </View>
      ))}
    </Row>
  ) : (
    row
  );
}

const styles = StyleSheet.create({ slot: { width: TOUCH_SIZE } });
