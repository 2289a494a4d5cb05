import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/feedback/Notice';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { Column } from '@/components/layout/Stack';
import { SuggestionRow } from '@/components/places/SuggestionRow';
import { usePreference } from '@/hooks/usePreferences';
import { useTipVenues } from '@/hooks/tips/useTips';
import type { TipForm } from '@/rules/tips/tipForm';
import { choiceKey } from '@/rules/places/placeIdentity';
import { NOT_ON_THE_MAP, readTip } from '@/rules/tips/tips';
import { isLatin } from '@/rules/venues/names';
import type { PlaceSuggestion } from '@/types/venues';

interface TipVenuesProps {
  chosen: PlaceSuggestion | null;
  onChoose(venue: PlaceSuggestion | null): void;
}

/** The venues that a typed tip may mean. None is taken for it unless the user says so. */
export function TipVenues({ chosen, onChoose }: TipVenuesProps) {
  const [text, town] = useWatch<TipForm, ['name', 'town']>({
    name: ['name', 'town'],
  });
  const { name, point } = readTip(text);
  const unit = usePreference('distanceUnit');
  const query = useTipVenues(point ? '' : name, town);
  const found = query.data ?? [];
  const isChosen = (venue: PlaceSuggestion) =>
    !!chosen && choiceKey(chosen) === choiceKey(venue);
  const venues = chosen && !found.some(isChosen) ? [chosen] : found;

  if (point) {
    return (
      <Notice
        tone="success"
        icon="map-pin"
        text={`The link marks a spot, so “${name}” goes on your map.`}
      />
    );
  }
  if (!name || !venues.length) {
    const why =
      query.data === null ? 'That town is not in the venue list. ' : '';
    return name ? (
      <Notice
        icon="map"
        text={`${why}It will be saved under “${NOT_ON_THE_MAP}”.`}
      />
    ) : null;
  }
  return (
    <FieldFrame
      label={venues.length > 1 ? 'Is it one of these?' : 'Is it this one?'}
      hint={
        chosen
          ? 'It goes on your map.'
          : `If not, it is saved under “${NOT_ON_THE_MAP}”.`
      }>
      <Column>
        {venues.map(venue => (
          <SuggestionRow
            key={choiceKey(venue)}
            place={venue}
            unit={unit}
            showReading={isLatin(name)}
            checked={isChosen(venue)}
            onPress={() => onChoose(isChosen(venue) ? null : venue)}
          />
        ))}
      </Column>
    </FieldFrame>
  );
}
