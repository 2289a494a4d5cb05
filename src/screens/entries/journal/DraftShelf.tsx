import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DraftRow } from '@/components/editor/DraftRow';
import { ActionButton } from '@/components/forms/ActionButton';
import { useRollSummary } from '@/hooks/roll/useRoll';
import { useKeptDrafts } from '@/hooks/editor/useDrafts';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { useGo } from '@/hooks/useGo';
import { mealDateLabel } from '@/rules/labels';
import { counted, countedDishes, dotted } from '@/utils/text';

const FIRST_DRAFTS = 3;

export function DraftShelf() {
  const go = useGo();
  const drafts = useKeptDrafts();
  const { thumbnail } = usePhotoUris();
  const [all, setAll] = useState(false);
  const shown = all ? drafts : drafts.slice(0, FIRST_DRAFTS);
  return (
    <>
      <UnfinishedRoll />
      {shown.map(draft => (
        <DraftRow
          key={draft.id}
          title={draft.dishName.trim() || 'Unnamed dish'}
          subtitle={dotted(
            draft.original ? 'Unsaved changes' : 'Draft',
            draft.place && (draft.place.name || 'New place'),
            mealDateLabel(draft.time),
          )}
          thumbnailUri={thumbnail(draft.photos[0])}
          onPress={() => go('EntryEditor', { entryId: draft.id })}
        />
      ))}
      {shown.length < drafts.length && (
        <ActionButton
          kind="text"
          text={`Show all ${counted(drafts.length, 'draft')}`}
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
}

function UnfinishedRoll() {
  const navigation = useNavigation();
  const { thumbnail } = usePhotoUris();
  const { tally = {}, dishes, wanted, cover } = useRollSummary() ?? {};
  const subtitle = dotted(
    !!wanted && `${countedDishes(wanted)} to review`,
    !wanted && !!tally.aside && `${counted(tally.aside, 'photo')} set aside`,
    !!tally.waiting && `${counted(tally.waiting, 'photo')} to prepare`,
  );
  return subtitle || dishes ? (
    <DraftRow
      title="Meals from your photos"
      subtitle={subtitle || 'All skipped'}
      thumbnailUri={thumbnail(cover)}
      onPress={() => navigation.navigate('RollReview')}
    />
  ) : null;
}
