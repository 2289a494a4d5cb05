import { useEffect, useEffectEvent, useRef, useState } from 'react';
import {
  addPhotos,
  removePhoto,
  resumePhotos,
} from '@/services/editor/formPhotos';
import { guessSetting } from '@/services/editor/guessSetting';
import type { OpenForm } from '@/types/drafts';
import type { Photo } from '@/types/journal';
import type { PhotoSource } from '@/types/photos';
import { useCore } from '../useCore';
import { useFeedback } from '../useFeedback';

const SOURCES: PhotoSource[] = ['camera', 'library'];
const NOT_UPDATED = 'The date and place could not be updated.';

function useAllowedSources() {
  const { device } = useCore();
  const [sources, setSources] = useState(SOURCES);
  const allow = useEffectEvent((allowed: PhotoSource[]) => {
    if (allowed.join() !== sources.join()) {
      setSources(allowed);
    }
  });
  useEffect(() => {
    async function check() {
      const denied = await Promise.all(
        SOURCES.map(source => device.photoInput.isDenied(source)),
      );
      allow(SOURCES.filter((_, index) => !denied[index]));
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

export function useFormPhotos(form: OpenForm) {
  const core = useCore();
  const { attempt, toast } = useFeedback();
  const { sources, deny } = useAllowedSources();
  const [adding, setAdding] = useState(false);
  const [missing, setMissing] = useState<string | null>(null);
  const underWay = useRef<Promise<unknown>>(null);

  function track(failure: string, work: () => Promise<unknown>) {
    underWay.current = Promise.all([underWay.current, attempt(failure, work)]);
  }

  function whileAdding(work: () => Promise<unknown>) {
    // From the start, since a phone closes its picker before it has fetched the photos.
    setAdding(true);
    track('The photo could not be added.', () =>
      work().finally(() => setAdding(false)),
    );
  }

  const carryOn = useEffectEvent(() => {
    const { arriving } = form.read();
    if (arriving && !underWay.current) {
      whileAdding(() => resumePhotos(core, form, arriving).then(setMissing));
    }
  });
  useEffect(() => carryOn(), []);

  return {
    sources,
    adding,
    /** What a killed app did not get to add. */
    missing,
    add: (source: PhotoSource) =>
      whileAdding(async () => {
        setMissing(null);
        const text = await addPhotos(core, form, source, () => deny(source));
        if (text) {
          toast({ tone: 'warning', text });
        }
      }),
    /** Resolves once every picked photo is in the form, with what it and a fix that has come say. */
    async settled() {
      if (form.read().fix && !form.read().place) {
        track(NOT_UPDATED, () => guessSetting(core, form));
      }
      await underWay.current;
    },
    makeCover(photo: Photo) {
      const others = form.read().photos.filter(({ id }) => id !== photo.id);
      form.change({ photos: [photo, ...others] });
    },
    /** Leaves the table for wherever and whenever the photos were taken. */
    follow() {
      form.change({
        timeSetBy: 'default',
        placeSetBy: 'default',
        currency: null,
      });
      track(NOT_UPDATED, () => guessSetting(core, form));
    },
    remove: (photo: Photo) =>
      track(NOT_UPDATED, () => removePhoto(core, form, photo.id)),
  };
}
