import type { RegionFormats } from '@/types/platform';
import App from '../App';
import { DatePicker } from './browser/DatePicker';
import { createBrowserDevice } from './browser/device';
import { dragToScroll } from './browser/dragToScroll';
import { MapSurface } from './browser/map/MapSurface';
import { harmDatabase } from './browser/mishaps';
import { isEmpty, type OpenStorage } from './browser/openStorage';
import { followTextSize } from './browser/textSize';
import { offerSample } from './sample/offerSample';

/** Escape stands in for Android's back button on a sheet. */
function closeSheetOnEscape(event: KeyboardEvent) {
  if (event.key === 'Escape' && !document.querySelector('dialog[open]')) {
    document
      .querySelector<HTMLElement>(
        ':not([inert]) > [role=dialog] [aria-label=Close]',
      )
      ?.click();
  }
}

/** A browser scrolls even a clipped view to reveal a focused field, which would shift a moving sheet. */
function keepClippedViewsStill({ target }: Event) {
  if (
    target instanceof HTMLDivElement &&
    target.scrollTop &&
    getComputedStyle(target).overflowY === 'hidden'
  ) {
    target.scrollTop = 0;
  }
}

/** The real app, with the browser's stand-ins handed in. */
export async function startPreviewApp(
  { errand, driver, wasEmpty }: OpenStorage,
  formats: RegionFormats,
) {
  followTextSize();
  addEventListener('keydown', closeSheetOnEscape, true);
  addEventListener('scroll', keepClippedViewsStill, true);
  addEventListener('mousedown', dragToScroll, true);

  const device = createBrowserDevice(driver, formats);
  if (errand?.kind === 'mishap') {
    await harmDatabase(driver, errand);
  } else if (errand && errand.kind !== 'reset') {
    const { fillJournal } = await import('./sample/fillJournal');
    await fillJournal(device, errand);
  }
  if (!new URLSearchParams(location.search).has('device')) {
    void (wasEmpty || isEmpty(driver)).then(empty => empty && offerSample());
  }
  return <App platform={{ device, views: { MapSurface, DatePicker } }} />;
}
