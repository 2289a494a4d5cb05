import { createGazetteer } from '@/services/venues/gazetteer';
import { createVenueSearch } from '@/services/venues/venueSearch';
import type { Device, RegionFormats } from '@/types/platform';
import { createPreviewClouds } from '../cloud/previewCloud';
import { createFakePlaceSearch } from '../fakes/placeSearch';
import { changeSettings, readSettings } from '../settings';
import { createPreviewWatchLink } from '../watch/link';
import { zoneOffset } from '../zoneOffset';
import { browserBundle, browserFiles } from './files';
import { createBrowserFoodIdentifier } from './food/identifier';
import { browserImages } from './images';
import { browserLock } from './lock';
import { browserDocuments, browserPhotoInput } from './pickers';
import type { BrowserDriver } from './sqlite';
import { browserSettings } from './storage';
import {
  browserLinks,
  browserLocation,
  createBrowserNetwork,
  deviceSettings,
  onBackground,
  onForeground,
} from './surroundings';
import { browserZip } from './zip';

export function createBrowserDevice(
  driver: BrowserDriver,
  formats: RegionFormats,
): Device {
  const gazetteer = createGazetteer(browserBundle);
  const bundledVenues = createVenueSearch(browserBundle, gazetteer);

  function placeSearch() {
    const { venues } = readSettings();
    return venues === 'bundled' ? bundledVenues : createFakePlaceSearch(venues);
  }

  return {
    openDatabase: async () => driver,
    moveDatabase: driver.moveTo,
    settings: browserSettings,
    clock: {
      now: () => Date.now(),
      // Loading the page stands for starting the device.
      uptime: () => Math.round(performance.now()),
      utcOffsetAt: zoneOffset,
    },
    newId: () => crypto.randomUUID(),
    region: { currency: 'EUR', distanceUnit: 'km', formats },
    lock: browserLock,
    hapticTap() {},
    applyAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? '' : appearance;
    },
    onForeground,
    onBackground,
    files: browserFiles,
    bundled: browserBundle,
    documents: browserDocuments,
    photoInput: browserPhotoInput,
    images: browserImages,
    location: browserLocation,
    network: createBrowserNetwork(),
    links: browserLinks,
    placeSearch: {
      nearby: (...args) => placeSearch().nearby(...args),
      text: (...args) => placeSearch().text(...args),
    },
    gazetteer,
    zip: browserZip,
    ...createPreviewClouds(
      deviceSettings,
      { files: browserFiles, settings: browserSettings },
      () => changeSettings({ cloud: 'normal' }),
    ),
    watch: createPreviewWatchLink(),
    foodIdentifier: createBrowserFoodIdentifier(
      { files: browserFiles, images: browserImages },
      () => readSettings().food,
    ),
  };
}
