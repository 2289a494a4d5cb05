import { useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/forms/ActionButton';
import { useCardStyles } from '@/components/layout/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useComparing } from '@/hooks/families/useComparing';
import { useStanding } from '@/hooks/families/useRanking';
import { useGo } from '@/hooks/useGo';
import { standingText } from '@/rules/families/standing';
import { themedStyles } from '@/theme';
import { capitalised, dotted } from '@/utils/text';
import { ChoiceSheet } from './ChoiceSheet';
import { FamilySheet } from './FamilySheet';

/** Where an entry comes among its kind, and the quiet offer to settle a tie. */
export function EntryStanding({ entryId }: { entryId: string }) {
  const rank = useStanding(entryId).data;
  const go = useGo();
  const styles = useStyles();
  const card = useCardStyles();
  const [correcting, setCorrecting] = useState(false);
  const { start, asking } = useComparing({ entryId });
  if (!rank) {
    return <View style={styles.card} />;
  }

  const { family, groups, cuisine, standing, choice } = rank;
  return (
    <View style={[card.card, styles.card]}>
      {rank.byNameOnly && standing.of === 1 ? (
        <ListRow
          icon="award"
          title="What kind of dish is this?"
          subtitle="Choose, to rank it with others like it"
          onPress={() => setCorrecting(true)}
        />
      ) : (
        <ListRow
          icon="award"
          title={standingText(standing, family.name)}
          subtitle={dotted(
            ...groups.map(group => capitalised(group.name)),
            cuisine,
          )}
          onPress={() => go('Family', { familyKey: family.key }, 'return')}
          control={
            <IconButton
              icon="more-horizontal"
              look="quiet"
              label="Change the kind of dish"
              onPress={() => setCorrecting(true)}
            />
          }
        />
      )}
      {choice && (
        <View style={styles.offer}>
          <ActionButton
            kind="text"
            icon="columns"
            text="Which was better?"
            onPress={() => start(choice)}
          />
        </View>
      )}
      {asking && <ChoiceSheet {...asking} />}
      {correcting && (
        <FamilySheet entryId={entryId} onClose={() => setCorrecting(false)} />
      )}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  card: { minHeight: 62, paddingHorizontal: 12, paddingVertical: 2 },
  offer: { marginTop: 2, borderTopWidth: 1, borderTopColor: palette.line },
}));
