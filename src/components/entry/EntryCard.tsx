import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { notesSnippet } from '@/rules/snippet';
import { GAP } from '@/theme';
import type { EntrySummary } from '@/types/journal';
import { mealDateLabel } from '@/utils/format';
import { dotted } from '@/utils/text';
import { useCardStyles } from '../layout/Card';
import { AppText } from '../ui/AppText';
import { ColorDot } from '../ui/ColorDot';
import { PhotoTile } from '../ui/PhotoTile';
import { Stars } from '../ui/Stars';
import { Tappable } from '../ui/Tappable';

export interface EntryCardProps {
  entry: EntrySummary;
  thumbnailUri: string | null;
  /** The search text, to show where it matched the notes. */
  query?: string;
  distance?: string | null;
  /** On a place's own screen, the notes stand where its name would. */
  hidePlace?: boolean;
  selected?: boolean;
  onPress(entryId: string): void;
}

const MAX_DOTS = 4;

export const EntryCard = memo(function SplitCard({
  entry,
  thumbnailUri,
  query,
  distance,
  hidePlace,
  selected,
  onPress,
}: EntryCardProps) {
  const card = useCardStyles();
  const snippet = query ? notesSnippet(entry, query) : null;
  const { name, city } = entry.place;
  const subtitle = hidePlace
    ? entry.notes
    : dotted(name, city && !name.endsWith(city) && city);
  return (
    <Tappable
      onPress={() => onPress(entry.id)}
      style={[card.card, styles.card, selected && card.selected]}>
      <View style={styles.words}>
        <AppText kind="strong" numberOfLines={2}>
          {entry.dishName}
        </AppText>
        {subtitle ? (
          <AppText kind="detail" ink="muted" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
        {snippet && (
          <AppText kind="detail" ink="muted" numberOfLines={1}>
            {snippet.before}
            <AppText kind="label" ink="accent">
              {snippet.match}
            </AppText>
            {snippet.after}
          </AppText>
        )}
        <Stars rating={entry.rating} size={18} />
        <View style={styles.foot}>
          <AppText kind="small" ink="muted" style={styles.date}>
            {dotted(mealDateLabel(entry), distance)}
          </AppText>
          {entry.tags.slice(0, MAX_DOTS).map((tag, index) => (
            <ColorDot key={index} color={tag.color} />
          ))}
        </View>
      </View>
      <PhotoTile uri={thumbnailUri} style={styles.photo} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: 128,
    flexDirection: 'row',
    overflow: 'hidden',
  },
  words: { flex: 1, gap: GAP.xs, padding: 14 },
  foot: {
    marginTop: 'auto',
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
  },
  date: { flex: 1 },
  photo: { width: 120, maxWidth: '36%' },
});
