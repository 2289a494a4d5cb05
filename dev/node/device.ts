import { randomUUID } from 'node:crypto';
import { mkdirSync, writeFileSync } from 'node:fs';
import { tmpdir, uptime } from 'node:os';
import { join } from 'node:path';
import type { Device, KeyValueStore } from '@/types/platform';
import { createFakeCloud } from '../fakes/cloud';
import { createFakeFoodIdentifier } from '../fakes/foodIdentifier';
import { createFakeNetwork } from '../fakes/network';
import { createFakePlaceSearch } from '../fakes/placeSearch';
import { zoneOffset } from '../zoneOffset';
import { createNodeBundle, createNodeFiles } from './files';
import { createNodeImages } from './images';
import { createNodeDriver } from './sqlite';
import { createNodeZip } from './zip';

function createMemorySettings(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
  };
}

/** The parts of a device that keep its files, database and settings under `root`. */
export function storageAt(root: string) {
  const files = createNodeFiles(root);
  const path = join(root, 'journal.sqlite');
  const setting = (key: string) => join(root, `${key}.setting`);
  mkdirSync(root, { recursive: true });
  return {
    files,
    openDatabase: async () => createNodeDriver(path),
    moveDatabase: (to: string) => files.move(path, to),
    settings: {
      getItem: async (key: string) =>
        (await files.stat(setting(key))) && files.readText(setting(key)),
      setItem: async (key: string, value: string) =>
        writeFileSync(setting(key), value),
    },
  };
}

/** A device for tests, scripts and benchmarks: real SQLite in memory, real files in a temporary folder. */
export function createNodeDevice(overrides: Partial<Device> = {}): Device {
  const files =
    overrides.files ??
    createNodeFiles(join(tmpdir(), `spoonmark-${randomUUID()}`));
  return {
    openDatabase: async () => createNodeDriver(),
    moveDatabase: () => Promise.reject(new Error('The database is in memory')),
    settings: createMemorySettings(),
    clock: {
      now: Date.now,
      uptime: () => Math.round(uptime() * 1000),
      utcOffsetAt: (instant, zone) => (zone ? zoneOffset(instant, zone) : 0),
    },
    newId: () => randomUUID(),
    region: { currency: 'EUR', distanceUnit: 'km' },
    lock: {
      promptsLeaveApp: false,
      hasPasscode: async () => false,
      verify: async () => false,
      async hideInSwitcher() {},
    },
    hapticTap() {},
    applyAppearance() {},
    onForeground: () => () => {},
    onBackground: () => () => {},
    files,
    bundled: createNodeBundle(),
    documents: {
      pick: async () => null,
      async share() {},
      async shareText() {},
    },
    photoInput: {
      isDenied: async () => false,
      takePhoto: async () => ({ status: 'cancelled' }),
      pickPhotos: async () => ({ status: 'cancelled' }),
    },
    images: createNodeImages(files),
    location: {
      access: async () => 'denied',
      requestAccess: async () => 'denied',
      lastKnown: async () => null,
      current: () => Promise.reject(new Error('Location is denied')),
    },
    network: createFakeNetwork(),
    links: { mapsScheme: 'geo', async open() {}, async openSettings() {} },
    placeSearch: createFakePlaceSearch('empty'),
    gazetteer: {
      edition: async () => 'none',
      cityAt: async () => null,
      citiesNamed: async () => [],
    },
    foodIdentifier: createFakeFoodIdentifier('failing'),
    cloud: createFakeCloud(files),
    zip: createNodeZip(files),
    watch: { maxPayloadBytes: 100_000, async publish() {} },
    ...overrides,
  };
}
