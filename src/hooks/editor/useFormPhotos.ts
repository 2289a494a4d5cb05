import { useEffect, useRef, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { MAX_PHOTOS } from '@/constants/limits';
import { pinChoice } from '@/rules/placeIdentity';
import { isFromEarlier } from '@/rules/forms/preselect';
import { takeInPhoto } from '@/services/photos/takeIn';
import { guessPlaceOfPhoto } from '@/services/places/guessPlace';
import type { EntryForm, PhotoOrigin } from '@/types/drafts';
import type { Photo } from '@/types/journal';
import type { PhotoSource } from '@/types/photos';
import { counted } from '@/utils/text';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

const SOURCES: PhotoSource[] = ['camera', 'library'];
const LIMIT_REACHED = `An entry can have up to ${MAX_PHOTOS} photos.`;
const UNAVAILABLE = {
  camera: 'The camera is not available.',
  library: 'Your photos are not available.',
};

function useAllowedSources() {
  const { device } = useCore();
  const [sources, setSources] = useState(SOURCES);
  useEffect(() => {
    async function check() {
      const denied = await Promise.all(
        SOURCES.map(source => device.photoInput.isDenied(source)),
      );
      setSources(SOURCES.filter((_, index) => !denied[index]));
    }
    void check();
    return device.onForeground(check);
  }, [device]);
  return {
    sources,
    deny: (source: PhotoSource) =>
      setSources(sources.filter(other => other !== source)),
  };
}

export function useFormPhotos({
  getValues,
  setValue,
}: UseFormReturn<EntryForm>) {
  const core = useCore();
  const { attempt, toast } = useFeedback();
  const { sources, deny } = useAllowedSources();
  const [adding, setAdding] = useState(false);
  const arrival = useRef<Promise<unknown>>(null);
  const warn = (text: string) => toast({ tone: 'warning', text });

  async function learnFrom(origin: PhotoOrigin) {
    if (origin.time && getValues('timeSetBy') === 'default') {
      setValue('time', origin.time);
      setValue('timeSetBy', 'photo');
    }
    const open = () =>
      getValues('placeSetBy') === 'default' || !getValues('place');
    if (
      open() &&
      (origin.position || isFromEarlier(origin, core.device.clock.now()))
    ) {
      setValue('placeSetBy', 'photo');
      setValue('place', origin.position && pinChoice(origin.position), {
        shouldValidate: !!origin.position,
      });
      const place =
        origin.position && (await guessPlaceOfPhoto(core, origin.position));
      if (place && getValues('placeSetBy') === 'photo') {
        setValue('place', place);
      }
    }
  }

  async function takeIn(source: PhotoSource, uris: string[]) {
    let unreadable = 0;
    let surplus = 0;
    for (const uri of uris) {
      if (getValues('photos').length >= MAX_PHOTOS) {
        surplus += 1;
        await core.device.files.remove(uri);
        continue;
      }
      const taken = await takeInPhoto(core.device, uri);
      if (taken) {
        setValue('photos', [...getValues('photos'), taken.photo]);
        if (source === 'library') {
          void learnFrom(taken.origin);
        }
      } else {
        unreadable += 1;
      }
    }
    const problems = [
      unreadable && `${counted(unreadable, 'photo')} could not be read.`,
      surplus &&
        `${LIMIT_REACHED} ${counted(surplus, 'was', 'were')} left out.`,
    ].filter(Boolean);
    if (problems.length) {
      warn(problems.join(' '));
    }
  }

  const pick = (source: PhotoSource) =>
    attempt('The photo could not be added.', async () => {
      const room = MAX_PHOTOS - getValues('photos').length;
      if (room <= 0) {
        return warn(LIMIT_REACHED);
      }
      // From the start, since a phone closes its picker before it has fetched the photos.
      setAdding(true);
      const { photoInput } = core.device;
      const outcome = await (source === 'camera'
        ? photoInput.takePhoto()
        : photoInput.pickPhotos(room));
      if (outcome.status === 'picked') {
        await takeIn(source, outcome.uris);
      } else if (outcome.status === 'denied') {
        deny(source);
      } else if (outcome.status === 'unavailable') {
        warn(UNAVAILABLE[source]);
      }
    }).finally(() => setAdding(false));

  const others = (photo: Photo) =>
    getValues('photos').filter(({ id }) => id !== photo.id);

  return {
    sources,
    adding,
    add: (source: PhotoSource) => (arrival.current = pick(source)),
    /** Resolves once every picked photo is in the form. */
    arrived: async () => arrival.current,
    makeCover: (photo: Photo) => setValue('photos', [photo, ...others(photo)]),
    remove: (photo: Photo) => setValue('photos', others(photo)),
  };
}
