import { MEGABYTE } from './archive';

export const MAX_IMPORT_MEGABYTES = 20;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * MEGABYTE;
export const MAX_IMPORT_ROWS = 50_000;
export const MAX_IMPORT_COLUMNS = 200;
export const MAX_CELL_LENGTH = 50_000;
export const MAX_ROW_LENGTH = 100_000;
export const MAX_NESTING = 100;
export const MAX_ROW_TAGS = 30;

export const STAND_IN_DISH = 'Meal';
