export const MAX_PHOTOS = 10;
export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 2000;
export const MAX_TAG_LENGTH = 30;
export const MAX_CALORIES = 20_000;
export const MAX_PRICE = 1_000_000_000;

export const PHOTO_LONG_EDGE = 2048;
export const PHOTO_QUALITY = 0.8;
export const THUMBNAIL_LONG_EDGE = 512;

export const SAME_PLACE_METRES = 25;
export const WATCH_RADIUS_KM = { min: 0.5, initial: 2, max: 50 };
export const MIN_ENTRIES_FOR_INSIGHTS = 3;
export const KEEP_DELETED_DAYS = 30;
