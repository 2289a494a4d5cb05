import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { companyAt } from '@/rules/meals/wording';
import { localDay } from '@/rules/meals/mealTime';
import { GAP, useHasLargeText } from '@/theme';
import type { EntrySummary } from '@/types/journal';
import { placeLabel, recentDayLabel } from '@/rules/labels';
import { dotted } from '@/utils/text';
import { useCardStyles } from '../layout/Card';
import { selectable, SelectMark } from '../selection/SelectMark';
import { AppText } from '../ui/AppText';
import { PhotoTile } from '../ui/PhotoTile';
import { Stars } from '../ui/Stars';
import { Tappable } from '../ui/Tappable';
import { MatchReasons } from '../search/MatchReasons';

export interface EntryCardProps {
  entry: EntrySummary;
  thumbnailUri: string | null;
  distance?: string | null;
  today: string;
  /** Whether it is the entry shown beside the list. */
  open?: boolean;
  /** Undefined unless entries are being selected. */
  ticked?: boolean;
  onOpen(entryId: string): void;
  onToggle?(entryIds: string[]): void;
}

/** A tap opens an entry, or ticks it while selecting. A long press starts selecting. */
export const entryGestures = ({
  entry,
  ticked,
  onOpen,
  onToggle,
}: Pick<EntryCardProps, 'entry' | 'ticked' | 'onOpen' | 'onToggle'>) => ({
  ...selectable(ticked),
  onPress: () =>
    ticked === undefined ? onOpen(entry.id) : onToggle?.([entry.id]),
  onLongPress: onToggle && (() => onToggle([entry.id])),
});

export const EntryCard = memo(function SplitCard(props: EntryCardProps) {
  const { entry, thumbnailUri, distance, ticked } = props;
  const card = useCardStyles();
  const large = useHasLargeText();
  const lines = large || entry.place.latinName ? 2 : 1;
  const { name, city } = entry.place;
  const subtitle = dotted(
    placeLabel(entry.place),
    city && !name.endsWith(city) && city,
  );
  const company = companyAt([entry]);
  return (
    <Tappable
      {...entryGestures(props)}
      style={[
        card.card,
        styles.card,
        large && styles.stacked,
        (ticked ?? props.open) && card.selected,
      ]}>
      <View style={styles.words}>
        <AppText kind="strong" numberOfLines={2}>
          {entry.dishName}
        </AppText>

        <AppText kind="detail" ink="muted" numberOfLines={lines}>
          {subtitle}
        </AppText>

        <MatchReasons entry={entry} />
        <Stars rating={entry.rating} size={18} />
        <AppText
          kind="small"
          ink="muted"
          numberOfLines={lines}
          style={styles.foot}>
          {dotted(
            recentDayLabel(localDay(entry), props.today),
            distance,
            company && `with ${company}`,
            entry.tags.map(tag => tag.name).join(', '),
          )}
        </AppText>
      </View>
      <PhotoTile
        uri={thumbnailUri}
        style={large ? styles.photoAbove : styles.photo}
      />
      {ticked !== undefined && (
        <SelectMark ticked={ticked} style={styles.mark} />
      )}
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
  words: { flexGrow: 1, flexShrink: 1, gap: GAP.xs, padding: 14 },
  foot: { marginTop: 'auto' },
  mark: { position: 'absolute', top: GAP.sm, right: GAP.sm },
  photo: { width: 120, maxWidth: '36%' },
  stacked: { flexDirection: 'column-reverse' },
  photoAbove: { height: 128 },
});
