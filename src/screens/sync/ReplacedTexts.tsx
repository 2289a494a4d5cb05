import { ActionButton } from '@/components/forms/ActionButton';
import { Card } from '@/components/layout/Card';
import { ButtonRow } from '@/components/layout/Stack';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useReplacedTexts } from '@/hooks/sync/useReplacedTexts';
import { canKeepBoth } from '@/rules/records/typedText';

/** Typed text that lost to another edit: that of one record or, with none given, of all. */
export function ReplacedTexts({ recordId }: { recordId?: string }) {
  const { texts, bringBack, discard } = useReplacedTexts(recordId ?? null);
  return texts.map(version => (
    <Card key={`${version.id} ${version.field} ${version.text}`}>
      <ListRow
        icon="git-merge"
        tone="warning"
        title={
          recordId || !version.recordName
            ? `Another version of the ${version.label}`
            : `${version.recordName}: another version of the ${version.label}`
        }
        subtitle="Two edits crossed. This one is kept until you choose."
      />
      <AppText selectable>{version.text}</AppText>
      <ButtonRow>
        <ActionButton
          kind="quiet"
          text="Discard"
          grow={1}
          onPress={() => discard(version)}
        />
        <ActionButton
          kind="outlined"
          text="Bring back"
          grow={1}
          onPress={() => bringBack(version)}
        />
      </ButtonRow>
      {canKeepBoth(version) && (
        <ActionButton
          kind="outlined"
          text="Keep both"
          onPress={() => bringBack(version, true)}
        />
      )}
    </Card>
  ));
}
