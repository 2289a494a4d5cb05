import { Platform } from 'react-native';
import { saveDeviceState } from '@/db/deviceState';
import { registerPhotoFiles } from '@/db/photos/photos';
import { noteLeftover } from '@/services/sync/leftovers';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { shot } from '../roll/support';
import { takePhoto } from '../sync/devices';
import { person } from './native/media';
import { HERE } from './native/system';

const typing = (field, text) => phone => phone.type(field, text);
const seeing = text => phone =>
  phone.until(`"${text}"`, () => phone.text().includes(text));
const picking = contents => async () => person.picks.push(await contents());

const loseAnEntry = async (_phone, core) => {
  const { id } = await takePhoto(core);
  await core.journal.write(async writer => {
    await registerPhotoFiles(writer, [id]);
    await saveDeviceState(writer, 'recovery', {
      cause: 'strayPhotos',
      seen: true,
    });
  });
};

const interruptAnErase = (_phone, core) =>
  noteLeftover(core, {
    cloud: 'drive',
    account: 'owner',
    reason: 'partlyErased',
  });

/**
 * The way to every sheet: a route, then the controls to press there. What a tour leaves open
 * is closed for it. The last one erases the journal.
 */
export const toursAt = size =>
  [
    ['Map', 'Map menu'],
    size === 'phone' && ['Map', 'Map menu', 'Places in this area'],
    ['Map', 'Check'],
    ['Map', 'My location', phone => phone.pressPin(HERE), 'Upstairs'],
    [
      'Map',
      typing('Search the map', 'Pastéis de Belém'),
      'Pastéis de Belém',
      'Save to try',
    ],
    [
      'Map',
      typing('Search the map', 'Ramen'),
      'Show all',
      'out of view',
      'Close',
      'Ramen',
    ],

    ['Journal', 'Filter and sort'],
    ['Journal', 'Journal menu', 'Go to a month'],
    [
      'Journal',
      'Journal menu',
      'Select entries',
      'Select all',
      'Tag',
      'Close',
      'Delete',
      'Delete',
      'Undo',
      seeing('Undone'),
    ],

    ['Places', 'Filter and sort'],
    [
      'Places',
      'Want to try',
      'Places menu',
      'Select places',
      'Select all',
      'Remove',
      'Undo',
      seeing('Undone'),
    ],
    ['Place', 'Add a note'],
    ['Place', 'Place menu', 'Edit place'],
    ['Place', 'Place menu', 'Merge'],
    ['Tonight', 'In Lisbon'],
    ['Tip', 'Remove'],
    ['Trip', 'Trip menu', 'Rename'],
    ['Tags', 'New tag'],
    ['People', 'Edit Mum'],

    ['EntryEditor', 'Photo 1', 'Close', 'With', 'Close', 'Currency'],
    ['EntryDetail', 'Change the kind of dish', 'Close', 'Which was better?'],
    ['Family', 'More cities'],

    [
      'RollReview',
      picking(() => makeTestPhoto(shot('13:00', HERE, 'sushi'))),
      ...['Choose photos', 'Sushi', 'Close', '1 photo', 'Close'],
      ...['Split, join or skip', 'Close', 'Tag them all', 'Close'],
      ...['Photos menu', 'Discard them all', 'Discard'],
    ],
    [
      'Import',
      picking(() => 'Name,Notes,Whatever\nTasca,Good,1\n'),
      'Choose a file',
      'Whatever',
    ],
    ['RecentlyDeleted', 'Restore old.csv'],
    ['Recovery', loseAnEntry, 'Save as a zip'],

    ['Settings', 'Watch radius'],
    ['Settings', 'Export journal', 'Done'],
    [
      'Settings',
      picking(() => person.shared),
      'Restore from a backup',
      'Close',
    ],
    Platform.OS === 'ios' && [
      'Sync',
      'Google Drive',
      'Switch',
      seeing('Now syncing'),
      'iCloud',
      'Switch',
      seeing('Now syncing with iCloud'),
    ],
    [
      'Settings',
      interruptAnErase,
      'Finish erasing',
      'Erase',
      seeing('copy erased'),
    ],
    ['Settings', 'Erase the cloud copy', 'Erase', seeing('Cloud copy erased')],
    [
      'Settings',
      'Erase this device’s journal',
      'Erase',
      seeing('Erased from this device'),
    ],
  ].filter(Boolean);

/** The files of sheets that a device does not have: Android has no other cloud to switch to. */
export const ABSENT = Platform.OS === 'android' ? ['SyncSheets.tsx'] : [];
