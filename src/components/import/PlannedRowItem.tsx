import { View } from 'react-native';
import { shortened } from '@/rules/import/cellText';
import {
  hasGuesses,
  isImportable,
  isMatched,
  isNew,
} from '@/rules/import/review';
import { rowTitle } from '@/rules/import/wording';
import { CORNER, GAP, themedStyles, TOUCH_SIZE } from '@/theme';
import type { ImportPlace, PlannedRow, RowOutcome } from '@/types/imports';
import { dotted, singleLine } from '@/utils/text';
import { AppText } from '../ui/AppText';
import { Chip } from '../ui/Chip';
import { Glyph, type GlyphName } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';
import { Tappable } from '../ui/Tappable';

interface PlannedRowItemProps {
  planned: PlannedRow;
  facts: string;
  ticked: boolean;
  onTick(ticked: boolean): void;
  onPlace(place: ImportPlace | null): void;
}

const NOTES_SHOWN = 70;

const OUTCOMES: Record<RowOutcome, { text: string; icon: GlyphName }> = {
  entry: { text: 'Entry', icon: 'star' },
  'want-to-try': { text: 'Want to try', icon: 'bookmark' },
  'needs-pin': { text: 'Not on the map yet', icon: 'help-circle' },
  'needs-stars': { text: 'Left out, as it has no rating', icon: 'slash' },
  changed: { text: 'Changed', icon: 'edit-2' },
  duplicate: { text: 'Already added', icon: 'copy' },
  skipped: { text: 'Left out', icon: 'slash' },
};

function outcomeText(planned: PlannedRow, ticked: boolean): string {
  const { row, place, outcome, wasDeleted } = planned;
  if (isNew(planned) && !ticked && (wasDeleted || !row.isFood)) {
    return wasDeleted
      ? 'Imported before, and deleted'
      : 'Doesn’t look like food';
  }
  // The user may have removed the place since.
  if (outcome === 'duplicate' && planned.earlier && !planned.earlier.entryId) {
    return 'Imported before';
  }
  return outcome === 'want-to-try' && place?.isVisited
    ? 'Adds to a place that you have been to'
    : OUTCOMES[outcome].text;
}

const placeLabel = ({ record, area }: ImportPlace) =>
  dotted(record.name, record.address, area);

export function PlannedRowItem({
  planned,
  facts,
  ticked,
  onTick,
  onPlace,
}: PlannedRowItemProps) {
  const styles = useStyles();
  const { row, place, outcome, change } = planned;
  const canTick = isImportable(planned);
  const match = isMatched(planned) && place;
  const title = rowTitle(row);
  const lines = [
    dotted(outcomeText(planned, ticked), row.skipped ?? facts),
    isNew(planned) && singleLine(shortened(row.notes, NOTES_SHOWN)),
    match ? `Matched to ${placeLabel(match)}` : isNew(planned) && place?.area,
    ...(change?.labels ?? []),
    change?.kept.length && `Your own ${change.kept.join(' and ')} will stay`,
    ...(canTick ? row.remarks : []),
  ];
  return (
    <View style={styles.item}>
      <ListRow
        icon={OUTCOMES[outcome].icon}
        tone={outcome === 'needs-pin' ? 'warning' : 'accent'}
        title={title}
        subtitle={lines.filter(Boolean).join('\n')}
        choice={canTick ? { role: 'checkbox', checked: ticked } : undefined}
        onPress={canTick ? () => onTick(!ticked) : undefined}
      />
      {match && (
        <View style={styles.underText}>
          <Chip
            text="Wrong place"
            label={`Wrong place for ${title}`}
            icon="x"
            onPress={() => onPlace(null)}
          />
        </View>
      )}
      {hasGuesses(planned) &&
        planned.guesses.map(guess => (
          <Tappable
            key={guess.record.id}
            role="button"
            onPress={() => onPlace(guess)}
            style={[styles.underText, styles.guess]}>
            <AppText kind="small" style={styles.guessText}>
              Is it {placeLabel(guess)}?
            </AppText>
            <Glyph name="map-pin" size={14} ink="accent" />
            <AppText kind="label" ink="accent">
              Yes
            </AppText>
          </Tappable>
        ))}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  item: {
    paddingVertical: GAP.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  underText: { flexDirection: 'row', marginLeft: GAP.xxl + GAP.xs },
  guess: {
    alignItems: 'center',
    gap: GAP.xs,
    minHeight: TOUCH_SIZE,
    marginBottom: GAP.sm,
    paddingVertical: GAP.sm,
    paddingHorizontal: 12,
    borderRadius: CORNER.tile,
    backgroundColor: palette.tile,
  },
  guessText: { flex: 1, marginRight: GAP.xs },
}));
