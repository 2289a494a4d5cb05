export const ROLL_FORMAT_2 = [
  'ALTER TABLE trip_picks RENAME TO roll_picks',
  // Set for a photo that has been set aside. One that waits with it was brought back.
  'ALTER TABLE roll_picks ADD fingerprint TEXT',
  'ALTER TABLE roll_picks ADD takenAt INTEGER',
  'CREATE TABLE roll_tags (name TEXT NOT NULL, tagId TEXT) STRICT',
  `UPDATE drafts SET state = 'roll', form = json_set(form,
     '$.mealId', id, '$.guesses', json('[]'), '$.seenCalories', '')
   WHERE state = 'trip'`,
];
