import { DAY } from '@/constants/time';
import { EVERY_PLACE } from '@/rules/places/listing';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { undoImport } from '@/services/import/undoImport';
import { takeInPhoto } from '@/services/photos/takeIn';
import { importFile } from '../import/support';
import { addTip, MAINE, PARIS, PORTO, venue, wishFor } from '../places/support';
import { picked } from '../roll/support';
import { logDish } from '../support/core';
import { pictureOf } from '../support/model';
import { HERE } from './native/system';

const MADRID = { lat: 40.4168, lng: -3.7038 };

/** Gives every screen and sheet something to show, and returns the parameters of the routes. */
export async function fillJournal(core) {
  const ago = days => Date.now() - days * DAY;
  const day = days => new Date(ago(days)).toISOString().slice(0, 10);
  const logRamen = (name, { lat, lng }, days, more) =>
    logDish(core, {
      dishName: 'Ramen',
      place: venue(name, { lat, lng }),
      eatenAt: ago(days),
      ...more,
    });

  const { photo } = await takeInPhoto(
    core.device,
    await picked(core, pictureOf('noodles')),
  );
  const { id: entryId } = await logRamen('Upstairs', HERE, 0, {
    photos: [photo],
    tagNames: ['spicy'],
    companions: ['Mum'],
    priceAmount: 12,
    currency: 'EUR',
  });
  await logRamen('Downstairs', HERE, 9);
  await logRamen('Ramen Norte', PORTO, 3);
  await logRamen('Ramen Norte', PORTO, 4);
  for (const [index, city] of [PARIS, MAINE, MADRID].entries()) {
    await logRamen(`Ramen ${index}`, city, 20 * (index + 1));
  }
  await deleteEntry(core, (await logRamen('Downstairs', HERE, 9)).id);
  await undoImport(core, await importFile(core, 'old.csv', 'Name\nLost\n'));
  await wishFor(core, venue('Gazela', PORTO));
  await addTip(core, HERE.name);

  const { placeId, family } = await core.journal.get(
    'SELECT * FROM entries WHERE id = ?',
    [entryId],
  );
  return {
    EntryEditor: { entryId },
    EntryDetail: { entryId },
    PhotoViewer: { entryId, photoId: photo.id },
    Place: { placeId },
    Family: { familyKey: family },
    FigureEntries: { title: 'Ramen', scope: { family } },
    Year: { year: day(0).slice(0, 4) },
    Trip: { fromDay: day(4), toDay: day(3) },
    City: EVERY_PLACE,
    Tip: { tipId: await addTip(core, 'Bar Txoko') },
    ExportList: { title: 'Ramen', of: 'entries', ids: [entryId] },
  };
}
