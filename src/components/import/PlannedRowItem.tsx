import { View } from 'react-native';
import { isImportable, isMatched } from '@/rules/import/review';
import { rowFacts } from '@/rules/import/rowFacts';
import { rowTitle } from '@/rules/import/wording';
import { GAP, themedStyles } from '@/theme';
import type { PlannedRow, RowOutcome } from '@/types/imports';
import type { Clock } from '@/types/platform';
import { dotted } from '@/utils/text';
import { Chip } from '../ui/Chip';
import type { GlyphName } from '../ui/Glyph';
import { ListRow } from '../ui/ListRow';

interface PlannedRowItemProps {
  planned: PlannedRow;
  ticked: boolean;
  offsetAt: Clock['utcOffsetAt'];
  onTick(ticked: boolean): void;
  onRejectMatch(): void;
}

const OUTCOMES: Record<RowOutcome, { text: string; icon: GlyphName }> = {
  entry: { text: 'Entry', icon: 'star' },
  'want-to-try': { text: 'Want to try', icon: 'bookmark' },
  'needs-pin': { text: 'Needs a pin', icon: 'help-circle' },
  duplicate: { text: 'Already added', icon: 'copy' },
  skipped: { text: 'Left out', icon: 'slash' },
};

export function PlannedRowItem({
  planned,
  ticked,
  offsetAt,
  onTick,
  onRejectMatch,
}: PlannedRowItemProps) {
  const styles = useStyles();
  const { row, place, outcome } = planned;
  const { text, icon } = OUTCOMES[outcome];
  const canTick = isImportable(planned);
  const match = isMatched(planned) && place;
  const lines = [
    dotted(
      canTick && !ticked && !row.isFood ? 'Doesn’t look like food' : text,
      row.skipped ?? rowFacts(row, offsetAt),
    ),
    match && `Matched to ${dotted(match.name, match.address ?? match.city)}`,
    ...(canTick ? row.remarks : []),
  ];
  return (
    <View style={styles.item}>
      <ListRow
        icon={icon}
        tone={outcome === 'needs-pin' ? 'warning' : 'accent'}
        title={rowTitle(row)}
        subtitle={lines.filter(Boolean).join('\n')}
        choice={canTick ? { role: 'checkbox', checked: ticked } : undefined}
        onPress={canTick ? () => onTick(!ticked) : undefined}
      />
      {match && (
        <View style={styles.underText}>
          <Chip
            text="Wrong place"
            label={`Wrong place for ${rowTitle(row)}`}
            icon="x"
            onPress={onRejectMatch}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  item: {
    paddingVertical: GAP.xs,
    borderBottomWidth: 1,
    borderColor: palette.line,
  },
  underText: { flexDirection: 'row', paddingLeft: GAP.xxl + GAP.xs },
}));
