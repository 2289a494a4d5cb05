import { createGazetteer } from '@/services/venues/gazetteer';
import { createVenueSearch } from '@/services/venues/venueSearch';
import type { Platform } from '@/types/platform';
import { bundled } from './bundled';
import { createClouds } from './cloud';
import { DatePicker } from './DatePicker';
import { documents } from './documents';
import { files } from './files';
import { createNativeFoodIdentifier } from './food';
import { hapticTap } from './haptics';
import { images } from './images';
import { location } from './location';
import { lock } from './lock';
import { MapSurface } from './map/MapSurface';
import { network } from './network';
import { photoInput } from './photoInput';
import { moveDatabase, openDatabase } from './sqlite';
import { system } from './system';
import { createWatchLink } from './watch';
import { zip } from './zip';

const gazetteer = createGazetteer(bundled);

export const platform: Platform = {
  device: {
    ...system,
    openDatabase,
    moveDatabase,
    files,
    bundled,
    documents,
    zip,
    photoInput,
    images,
    location,
    lock,
    hapticTap,
    network,
    gazetteer,
    placeSearch: createVenueSearch(bundled, gazetteer),
    foodIdentifier: createNativeFoodIdentifier({ files, images }),
    ...createClouds(files),
    watch: createWatchLink(),
  },
  views: { MapSurface, DatePicker },
};
