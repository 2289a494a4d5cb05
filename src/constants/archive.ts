export const BACKUP_FORMAT = 'spoonmark-journal';
export const BACKUP_VERSION = 2;

export const JOURNAL_FILE = 'journal.json';
export const ENTRIES_FILE = 'entries.csv';
export const PLACES_FILE = 'places.geojson';

export const MEGABYTE = 1e6;
export const GIGABYTE = 1e9;

export const MAX_RECORD_LENGTH = 16 * MEGABYTE;
export const MAX_PHOTO_BYTES = 20 * MEGABYTE;
