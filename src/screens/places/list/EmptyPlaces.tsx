import { useNavigation } from '@react-navigation/native';
import { BlankState } from '@/components/feedback/BlankState';
import { ActionButton } from '@/components/forms/ActionButton';
import { usePlaceList, useTipCount } from '@/hooks/places/usePlaceList';
import { useFirstSync } from '@/hooks/sync/useSyncStatus';
import { useGo } from '@/hooks/useGo';
import { isNarrowed, SHELF_NAMES } from '@/rules/places/listing';
import type { PlaceChoices } from '@/types/places';
import { grouped } from '@/utils/text';
import { EmptyJournal } from '../../entries/journal/EmptyJournal';

interface EmptyPlacesProps {
  choices: PlaceChoices;
  onChange(choices: PlaceChoices): void;
}

function NoMatches({ choices, onChange }: EmptyPlacesProps) {
  const other: PlaceChoices = {
    ...choices,
    shelf: choices.shelf === 'been' ? 'wish' : 'been',
  };
  const { data } = usePlaceList(other).query;
  const tipCount = useTipCount(data);
  const elsewhere = data && tipCount !== null && data.placeCount + tipCount;
  return (
    <BlankState
      icon="search"
      title="No matches"
      message={
        elsewhere
          ? `Nothing in ${SHELF_NAMES[choices.shelf]} fits.`
          : 'Try fewer words or filters.'
      }
      action={
        elsewhere
          ? {
              text: `Show ${grouped(elsewhere)} in ${SHELF_NAMES[other.shelf]}`,
              onPress: () => onChange(other),
            }
          : {
              text: 'Clear search',
              kind: 'outlined',
              onPress: () =>
                onChange({ ...choices, text: '', tagKeys: [], cuisine: null }),
            }
      }
    />
  );
}

export function EmptyPlaces({ choices, onChange }: EmptyPlacesProps) {
  const { navigate } = useNavigation();
  const go = useGo();
  const firstSync = useFirstSync();
  const here = choices.city ? ' here' : '';
  if (isNarrowed(choices)) {
    return <NoMatches choices={choices} onChange={onChange} />;
  }
  if (choices.tipsOnly) {
    return (
      <BlankState
        icon="check"
        title="Nothing left to pin"
        message="Tips wait here until they have a place on the map."
      />
    );
  }
  if (firstSync && choices.shelf === 'been') {
    return <EmptyJournal title="No places yet" />;
  }
  return (
    <>
      {choices.shelf === 'been' && (
        <BlankState
          icon="map-pin"
          title={`No places${here} yet`}
          message="Everywhere that you log a dish is listed, city by city."
          action={{
            text: 'Add a dish',
            onPress: () => go('EntryEditor'),
          }}
        />
      )}
      {choices.shelf === 'wish' && (
        <BlankState
          icon="bookmark"
          title={`Nothing to try${here} yet`}
          message="Heard of somewhere good? A name or a link is enough."
          action={{
            text: 'Save a place to try',
            onPress: () => navigate('TipEditor'),
          }}>
          <ActionButton
            kind="text"
            text="Paste a list"
            onPress={() => navigate('Import', { paste: true })}
          />
        </BlankState>
      )}
      {choices.shelf === 'favourite' && (
        <BlankState
          icon="heart"
          title={`No favourites${here} yet`}
          message="A place is a favourite when you give it a heart, or its dishes average 4 stars."
        />
      )}
    </>
  );
}
