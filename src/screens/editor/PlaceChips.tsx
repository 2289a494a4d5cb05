import { ChipStrip } from '@/components/layout/Stack';
import { Chip } from '@/components/ui/Chip';
import type { GlyphName } from '@/components/ui/Glyph';
import { useLastTable } from '@/hooks/editor/useEditorHints';
import { useHome } from '@/hooks/places/useHome';
import { useNearbyPlaces } from '@/hooks/places/useNearbyPlaces';
import { placeLabel } from '@/rules/labels';
import {
  choiceKey,
  pinChoice,
  savedChoice,
} from '@/rules/places/placeIdentity';
import type { Point } from '@/types/geo';
import type { Place, PlaceChoice } from '@/types/journal';
import { uniqueBy } from '@/utils/collections';

interface PlaceChipsProps {
  near: Point | null;
  chosen: PlaceChoice | null;
  onChoose(choice: PlaceChoice): void;
}

function markOf(place: Place | null): GlyphName | undefined {
  if (place?.entryCount) {
    return 'map-pin';
  }
  return place?.isWish ? 'bookmark' : undefined;
}

/** The places that are one tap away: home, what is nearby and, with no position, the last dish's. */
export function PlaceChips({ near, chosen, onChoose }: PlaceChipsProps) {
  const { home, chooseHome } = useHome();
  const nearby = useNearbyPlaces(near);
  const last = useLastTable();
  const chosenKey = chosen && choiceKey(chosen);

  const offers: { choice: PlaceChoice; icon?: GlyphName; text?: string }[] = [];
  if (home) {
    offers.push({ choice: savedChoice(home), icon: 'home', text: 'Home' });
  }
  if (last && !near) {
    offers.push({ choice: last, icon: 'clock' });
  }
  offers.push(
    ...nearby.map(choice => ({ choice, icon: markOf(choice.saved) })),
  );

  async function setUpHome() {
    const place = await chooseHome();
    if (place) {
      onChoose(savedChoice(place));
    }
  }

  return (
    <ChipStrip>
      {uniqueBy(offers, offer => choiceKey(offer.choice)).map(
        ({ choice, icon, text }) => {
          const key = choiceKey(choice);
          const selected = key === chosenKey;
          return (
            <Chip
              key={key}
              text={text ?? placeLabel(choice)}
              icon={icon}
              selected={selected}
              onPress={() =>
                onChoose(selected && near ? pinChoice(near) : choice)
              }
            />
          );
        },
      )}
      {!home && <Chip icon="home" text="Set Home" onPress={setUpHome} />}
    </ChipStrip>
  );
}
