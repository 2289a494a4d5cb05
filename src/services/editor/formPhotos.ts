import { MAX_PHOTOS } from '@/constants/limits';
import type { Arrivals, OpenForm, PhotoOrigin } from '@/types/drafts';
import type { Photo } from '@/types/journal';
import type { PhotoSource } from '@/types/photos';
import { counted } from '@/utils/text';
import type { Core } from '../core';
import { takeInPhoto } from '../photos/takeIn';
import { pickUri, removePicked } from '../roll/picks';
import { autosaveDraft } from './drafts';
import { guessSetting } from './guessSetting';

const LIMIT_REACHED = `An entry can have up to ${MAX_PHOTOS} photos.`;
const UNAVAILABLE = {
  camera: 'The camera is not available.',
  library: 'Your photos are not available.',
};
const CUT_SHORT = {
  camera:
    'Spoonmark was closed while the camera was open, so no photo came from it.',
  library:
    'Spoonmark was closed while you were choosing photos, so they were not added.',
};

/** Stores each step before the next begins, so that a killed app knows how far it got. */
async function note(core: Core, form: OpenForm, arriving: Arrivals | null) {
  form.change({ arriving });
  await autosaveDraft(core, form.read());
}

async function takeInFile(
  core: Core,
  form: OpenForm,
  file: string,
  rest: Arrivals,
) {
  if (form.read().photos.length >= MAX_PHOTOS) {
    await removePicked(core, [file]);
    return 'surplus';
  }
  async function keep(photo: Photo, { time, position }: PhotoOrigin) {
    const { photos, clues } = form.read();
    form.change({ arriving: rest, photos: [...photos, photo] });
    if (rest.source === 'library' && (time || position)) {
      form.change({ clues: [...clues, { photoId: photo.id, time, position }] });
      await guessSetting(core, form);
    }
    await autosaveDraft(core, form.read());
  }
  const taken = await takeInPhoto(core.device, pickUri(core, file), keep);
  return taken ? 'added' : 'unreadable';
}

async function takeInFiles(
  core: Core,
  form: OpenForm,
  source: PhotoSource,
  files: string[],
) {
  const tally = { added: 0, unreadable: 0, surplus: 0 };
  try {
    await note(core, form, { source, files });
    for (const [index, file] of files.entries()) {
      const rest = { source, files: files.slice(index + 1) };
      tally[await takeInFile(core, form, file, rest)] += 1;
    }
  } catch (error) {
    await removePicked(core, files);
    throw error;
  } finally {
    await note(core, form, null);
  }
  return tally;
}

const sentences = (...parts: (string | 0)[]) =>
  parts.filter(Boolean).join(' ') || null;

const leftOut = (surplus: number) =>
  surplus ? `${LIMIT_REACHED} ${counted(surplus, 'was', 'were')} left out.` : 0;

/** Opens the camera or the library and adds what comes back. Gives what to tell the user, if anything. */
export async function addPhotos(
  core: Core,
  form: OpenForm,
  source: PhotoSource,
  onDenied: () => void,
): Promise<string | null> {
  const { photoInput } = core.device;
  const room = MAX_PHOTOS - form.read().photos.length;
  if (room <= 0) {
    return LIMIT_REACHED;
  }
  // Android may kill an app that is behind the camera.
  await note(core, form, { source, files: null });
  const picked = await (
    source === 'camera' ? photoInput.takePhoto() : photoInput.pickPhotos(room)
  ).catch(async error => {
    await note(core, form, null);
    throw error;
  });
  const uris = picked.status === 'picked' ? picked.uris : [];
  const { unreadable, surplus } = await takeInFiles(
    core,
    form,
    source,
    uris.map(uri => uri.replace(pickUri(core, ''), '')),
  );
  if (picked.status === 'denied') {
    onDenied();
  }
  return picked.status === 'unavailable'
    ? UNAVAILABLE[source]
    : sentences(
        unreadable ? `${counted(unreadable, 'photo')} could not be read.` : 0,
        leftOut(surplus),
      );
}

/** Carries on with the photos that were arriving when the app was killed, and says what is missing. */
export async function resumePhotos(
  core: Core,
  form: OpenForm,
  { source, files: noted }: Arrivals,
): Promise<string | null> {
  const shot =
    !noted &&
    source === 'camera' &&
    (await core.device.photoInput.abandonedShot?.());
  const files = shot ? [shot.replace(pickUri(core, ''), '')] : noted;
  const { unreadable, surplus } = await takeInFiles(
    core,
    form,
    source,
    files ?? [],
  );
  return files
    ? sentences(
        unreadable
          ? `Spoonmark was closed while adding photos, and ${counted(unreadable, 'is', 'are')} missing.`
          : 0,
        leftOut(surplus),
      )
    : CUT_SHORT[source];
}

export async function removePhoto(core: Core, form: OpenForm, id: string) {
  const { photos, clues } = form.read();
  const left = photos.filter(photo => photo.id !== id);
  form.change({
    photos: left,
    clues: clues.filter(clue => clue.photoId !== id),
  });
  if (!left.length || clues.some(clue => clue.photoId === id)) {
    await guessSetting(core, form);
  }
}
