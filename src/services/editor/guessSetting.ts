import {
  clueOfPhotos,
  isFresh,
  isFromEarlier,
  isInUse,
  isStillSeated,
  placeAtFix,
  wasTakenAt,
} from '@/rules/editor/preselect';
import { withinOneMeal } from '@/rules/meals/grouping';
import {
  isDroppedPin,
  pinChoice,
  savedChoice,
} from '@/rules/places/placeIdentity';
import type { EntryForm, OpenForm } from '@/types/drafts';
import type { PositionFix } from '@/types/platform';
import { logged } from '@/utils/log';
import type { Core } from '../core';
import { guessPlaceOfPhoto } from '../places/guessPlace';
import { placesUnderPin } from '../places/suggestPlaces';
import { placeOfRecentDish } from './table';

type Placing = Pick<EntryForm, 'place' | 'placeSetBy'>;

async function placeOfFirstDish(core: Core, fix: PositionFix) {
  const inUse = (await placesUnderPin(core, fix)).flatMap(({ saved }) =>
    saved && !saved.closed && isInUse(saved) ? savedChoice(saved) : [],
  );
  return placeAtFix(fix, inUse);
}

async function guessPlace(core: Core, form: EntryForm): Promise<Placing> {
  const { journal } = core;
  const { fix, begun } = form;
  const clue = clueOfPhotos(form, core.device.clock.now());
  const { position } = clue;
  const eaten = clue.time ?? begun;
  const seat =
    fix &&
    (await placeOfRecentDish(
      journal,
      begun.eatenAt,
      sitting => isStillSeated(sitting, fix) && withinOneMeal(sitting, eaten),
    ));

  if (seat && (!position || wasTakenAt(position, seat, true))) {
    return { place: seat, placeSetBy: 'default' };
  }
  if (position) {
    const joined = await placeOfRecentDish(journal, eaten.eatenAt, sitting =>
      wasTakenAt(position, sitting.place, false),
    );
    return { place: joined ?? pinChoice(position), placeSetBy: 'photo' };
  }
  if (isFromEarlier(clue, begun.eatenAt)) {
    return { place: null, placeSetBy: 'photo' };
  }
  const preselected = form.placeSetBy === 'default' ? form.place : null;
  return {
    place: fix ? await placeOfFirstDish(core, fix) : preselected,
    placeSetBy: 'default',
  };
}

/** Names the venue under a photo's pin. Nothing waits for this, since the search may be slow. */
async function nameVenue(core: Core, form: OpenForm) {
  const pin = form.read().place;
  if (pin && isDroppedPin(pin)) {
    const place = await guessPlaceOfPhoto(core, pin);
    const { place: now, placeSetBy } = form.read();
    if (placeSetBy === 'photo' && now?.lat === pin.lat && now.lng === pin.lng) {
      form.change({ place });
    }
  }
}

const evidenceIn = ({ fix, photos }: EntryForm) =>
  JSON.stringify([fix, photos.map(photo => photo.id).sort()]);

/**
 * Works the date and place out afresh from the photos and the fix that the form has now, so
 * that nothing outlives the photo that it came from. What the user chose stays.
 */
export async function guessSetting(core: Core, form: OpenForm): Promise<void> {
  const before = form.read();
  if (before.timeSetBy === 'default' || before.timeSetBy === 'photo') {
    const { time } = clueOfPhotos(before, core.device.clock.now());
    form.change({
      time: time ?? before.begun,
      timeSetBy: time ? 'photo' : 'default',
    });
  }
  if (before.placeSetBy === 'user') {
    return;
  }
  const placing = await guessPlace(core, before);
  const after = form.read();
  if (after.placeSetBy !== 'user' && evidenceIn(after) === evidenceIn(before)) {
    form.change(placing);
    if (placing.placeSetBy === 'photo') {
      nameVenue(core, form).catch(logged('place.nameVenue'));
    }
  }
}

/** Tells a new entry where the phone is. An old fix says nothing about that. */
export async function takeFix(
  core: Core,
  form: OpenForm,
  fix: PositionFix | null,
): Promise<void> {
  if (fix && isFresh(fix, core.device.clock.now())) {
    form.change({ fix });
    await guessSetting(core, form);
  }
}
