import { useState } from 'react';
import { JobSheet } from '@/components/feedback/JobSheet';
import { SelectionBar } from '@/components/selection/SelectionBar';
import type { PlaceListState } from '@/hooks/places/usePlaceList';
import { useRemovePlaces } from '@/hooks/places/useRemovePlaces';
import { useBulkEdit } from '@/hooks/selection/useBulkEdit';
import type { Selection } from '@/hooks/selection/useSelection';
import type { PlaceShelf } from '@/types/places';
import { RetagSheet } from '../../tags/RetagSheet';

interface SelectedPlacesProps {
  shelf: PlaceShelf;
  list: PlaceListState;
  selection: Selection;
}

export function SelectedPlaces({
  shelf,
  list,
  selection: { chosen, end },
}: SelectedPlacesProps) {
  const [tagging, setTagging] = useState(false);
  const { job, edit } = useBulkEdit(end);
  const { remove, unheart } = useRemovePlaces(edit);
  return (
    <>
      {chosen && (
        <SelectionBar
          count={chosen.size}
          actions={[
            { icon: 'tag', text: 'Tag', onPress: () => setTagging(true) },
            {
              icon: 'share',
              text: 'Export',
              onPress: () => list.exportList(chosen),
            },
            shelf === 'favourite'
              ? {
                  icon: 'heart',
                  text: 'Remove heart',
                  onPress: () => unheart([...chosen]),
                }
              : {
                  icon: 'trash-2',
                  text: 'Remove',
                  danger: true,
                  onPress: () => remove([...chosen]),
                },
          ]}
        />
      )}
      {chosen && tagging && (
        <RetagSheet
          type="place"
          ids={[...chosen]}
          edit={edit}
          onClose={() => setTagging(false)}
        />
      )}
      <JobSheet title="Changing places" job={job} />
    </>
  );
}
