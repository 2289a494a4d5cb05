import { FOOD_MODEL } from '@/constants/foodModel';

/** One for each number of a look, so that SQL can compare looks. */
export const LOOK_COLUMNS = Array.from(
  { length: FOOD_MODEL.lookSize },
  (_, at) => `n${at}`,
);

export const LOOK_TABLES = [
  // A cache of what the food model saw. It holds no record, so it is never synced or exported.
  `CREATE TABLE photo_looks (
    photoId TEXT PRIMARY KEY,
    showsFood INTEGER NOT NULL,
    sureDish TEXT,
    ${LOOK_COLUMNS.map(name => `${name} INTEGER NOT NULL`).join(', ')}
  ) STRICT`,
  `CREATE TRIGGER photo_looks_forget AFTER DELETE ON photo_files BEGIN
    DELETE FROM photo_looks WHERE photoId = old.id;
  END`,
];
