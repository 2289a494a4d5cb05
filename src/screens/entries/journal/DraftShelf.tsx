import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { DraftRow } from '@/components/entry/DraftRow';
import { ActionButton } from '@/components/forms/ActionButton';
import { useRoll } from '@/hooks/roll/useRoll';
import { useKeptDrafts } from '@/hooks/useDrafts';
import { usePhotoUris } from '@/hooks/usePhotoUris';
import { mealDateLabel } from '@/utils/format';
import { counted, dotted } from '@/utils/text';

const FIRST_DRAFTS = 3;

export function DraftShelf() {
  const navigation = useNavigation();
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
          onPress={() =>
            navigation.navigate('EntryEditor', { entryId: draft.id })
          }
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
  const { meals = [], tally = {} } = useRoll().data ?? {};
  const wanted = meals.filter(meal => !meal.skipped);
  const subtitle = dotted(
    wanted.length > 0 && `${counted(wanted.length, 'meal')} to review`,
    !!tally.waiting && `${counted(tally.waiting, 'photo')} to prepare`,
  );
  return subtitle || meals.length ? (
    <DraftRow
      title="Meals from your photos"
      subtitle={subtitle || 'All skipped'}
      thumbnailUri={thumbnail(wanted[0]?.photos[0])}
      onPress={() => navigation.navigate('RollReview')}
    />
  ) : null;
}
