import type { Entry } from '@/types/journal';
import { localDay, wallClock } from '../meals/mealTime';
import { photoFileName } from '../photos/photoFiles';
import { csvWriter, textCell as text } from './csvWriter';

export const { layout: ENTRIES_LAYOUT, line: entryLine } = csvWriter<Entry>({
  Date: localDay,
  Time: entry => wallClock(entry).slice(-5),
  'UTC offset': entry => entry.utcOffset / 60,
  Dish: entry => text(entry.dishName),
  Rating: entry => entry.rating,
  Place: ({ place }) => text(place.name),
  Address: ({ place }) => text(place.address),
  City: ({ place }) => text(place.city),
  Country: ({ place }) => text(place.countryCode),
  Latitude: ({ place }) => place.lat,
  Longitude: ({ place }) => place.lng,
  Price: entry => entry.priceAmount,
  Currency: entry => entry.currency,
  'Estimated calories': entry => entry.caloriesEstimate,
  Tags: ({ tags }) => text(tags.map(tag => tag.name).join('; ')),
  Notes: entry => text(entry.notes),
  Photos: ({ photos }) =>
    text(photos.map(({ id }) => photoFileName(id)).join('; ')),
  With: ({ people }) => text(people.map(person => person.name).join('; ')),
});
