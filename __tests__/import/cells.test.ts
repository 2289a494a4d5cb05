import { metresBetween } from '@/rules/geo';
import { readClock, readUtcOffset } from '@/rules/import/clock';
import { guessFields } from '@/rules/import/columns';
import { mealTimeOf, readDate } from '@/rules/import/dates';
import { isPlainlyNotFood } from '@/rules/import/food';
import { linkPoint, roughLinkPoint } from '@/rules/import/mapLinks';
import { readPoint, readPosition } from '@/rules/import/positions';
import { readPrice, settlePrice } from '@/rules/import/prices';
import { readScore, starsOf } from '@/rules/import/ratings';
import { wallClock } from '@/rules/meals/mealTime';

const LOS_ANGELES = () => -420;

describe('dates', () => {
  test.each([
    ['2025-05-03', '2025-05-03T12:00'],
    ['2025/5/3', '2025-05-03T12:00'],
    ['20250503', '2025-05-03T12:00'],
    ['03.05.25', '2025-05-03T12:00'],
    ['6-Nov-2017', '2017-11-06T12:00'],
    ['Saturday, May 3rd, 2025 at 7:30 PM', '2025-05-03T19:30'],
    ['3 Sept 2025 12am', '2025-09-03T00:00'],
    ['3. März 2025', '2025-03-03T12:00'],
    ['mar. 3 juin 2025 20h15', '2025-06-03T20:15'],
    ['3 de agosto de 2025', '2025-08-03T12:00'],
    ['2025年5月3日', '2025-05-03T12:00'],
    ['45780', '2025-05-03T12:00'],
    ['45780.8125', '2025-05-03T19:30'],
    ['2025-04-03T07:30:00+09:00', '2025-04-03T07:30'],
    ['2025-04-03T23:30:00-0330', '2025-04-03T23:30'],
    ['2025-04-03T02:30:44.077676Z', '2025-04-02T19:30'],
    ['2025-04-03 02:30:00+00', '2025-04-02T19:30'],
    ['3.5.2025 19.30', '2025-05-03T19:30'],
    ['3. 5. 25', '2025-05-03T12:00'],
    ['Sa 3.05.25', '2025-05-03T12:00'],
    ['3 May 2025, 7.30pm', '2025-05-03T19:30'],
    ['3 May 2025 - 19:30', '2025-05-03T19:30'],
    ['3 mai 2025 20h', '2025-05-03T20:00'],
    ['May 3, 2025 7:30 PM (GMT+1) → 9:00 PM', '2025-05-03T19:30'],
    ['2025-05-03 to 2025-05-04', '2025-05-03T12:00'],
    ['3-4 May 2025', '2025-05-03T12:00'],
    ['May 3–4, 2025', '2025-05-03T12:00'],
    ['3 - 5 - 2025', '2025-05-03T12:00'],
    ['1743647400', '2025-04-02T19:30'],
  ])('%s is %s', (cell, expected) => {
    const time = mealTimeOf(readDate(cell, 'day-first'), LOS_ANGELES);
    expect(wallClock(time)).toBe(expected);
  });

  test.each([
    '31/02/2025',
    'May 2025',
    '3 May',
    '2025',
    'last summer',
    '1/2/3/4',
  ])('%s is no day', cell => expect(readDate(cell, 'day-first')).toBeNull());
});

describe('times of day', () => {
  test.each([
    '19:30',
    '19.30',
    '19,30',
    '19.3',
    '1930',
    '7.30 pm',
    '19h30',
    '19.30 Uhr',
    'kl. 19.30',
    '0.8125',
    '19時30分',
  ])('%s is half past seven', cell =>
    expect(readClock(cell).clock).toBe('19:30:00'),
  );

  test.each(['lunch', '25:70', '4'])('%s is none', cell =>
    expect(readClock(cell)).toBeNull(),
  );

  test.each([
    ['-5', -300],
    ['5.75', 345],
    ['-300', -300],
    ['+0530', 330],
    ['UTC-03:30', -210],
    ['0', 0],
    ['9000', null],
  ])('the offset %s is %s minutes', (cell, minutes) =>
    expect(readUtcOffset(cell)).toBe(minutes),
  );
});

describe('ratings', () => {
  test.each([
    ['4', 5, 4],
    ['4.0', 5, 4],
    ['3,5', 5, 4],
    ['4½', 5, 5],
    ['4 stars', 5, 4],
    ['★★★☆☆', 10, 3],
    ['⭐️⭐️', 5, 2],
    ['6/10', 5, 3],
    ['4 out of 5', 10, 4],
    ['80%', 5, 4],
    ['0/10', 5, 1],
    ['9', 10, 5],
    ['6', 5, 5],
  ])('%s in a column out of %d is %d stars', (cell, scale, stars) =>
    expect(starsOf(readScore(cell), scale)).toBe(stars),
  );

  test.each(['great', '-1', '2025'])('%s is no rating', cell =>
    expect(readScore(cell)).toBeNull(),
  );
});

describe('prices', () => {
  test.each([
    ['12,50 €', 'GBP', 12.5, 'EUR'],
    ['1.234,56', 'EUR', 1234.56, 'EUR'],
    ['¥1,200', 'EUR', 1200, 'JPY'],
    ['¥48', 'CNY', 48, 'CNY'],
    ['$18', 'AUD', 18, 'AUD'],
    ['$18', 'EUR', 18, 'USD'],
    ['KWD 1.250', 'EUR', 1.25, 'KWD'],
    ['Rs. 450', 'INR', 450, 'INR'],
    ['12,- €', null, 12, 'EUR'],
    ['16.6666667', 'EUR', 16.67, 'EUR'],
    ['Free', 'EUR', 0, 'EUR'],
  ])('%s where %s is usual is %d %s', (cell, usual, priceAmount, currency) =>
    expect(settlePrice(readPrice(cell), usual)).toEqual({
      priceAmount,
      currency,
    }),
  );

  test.each(['££', '€40–50', '-3', 'about 12', '12 each', '1e99'])(
    '%s is no price',
    cell => expect(readPrice(cell)).toBeNull(),
  );
});

describe('positions', () => {
  const PLACE = { lat: 38.75, lng: -9.125 };

  test.each([
    ['38,75', '−9,125'],
    ['38.75 N', '9.125 W'],
    [`38°45'0"N`, `9°7'30"W`],
  ])('%s and %s', (lat, lng) => expect(readPoint(lat, lng)).toEqual(PLACE));

  test.each(['38.75,-9.125', '(38,75; -9,125)', 'POINT (-9.125 38.75)'])(
    '%s',
    cell => expect(readPosition(cell)).toEqual(PLACE),
  );

  test.each([
    ['0', '0'],
    ['', '-9.1'],
    ['139.7', '35.6'],
  ])('“%s” and “%s” are no position', (lat, lng) =>
    expect(readPoint(lat, lng)).toBeNull(),
  );

  test('a link gives its marker, never the middle of its view', () => {
    const view = 'https://www.google.com/maps/place/X/@38.7,-9.2,17z';
    expect(linkPoint(view)).toBeNull();
    expect(linkPoint(`${view}/data=!3d38.75!4d-9.125`)).toEqual(PLACE);
  });

  test.each([
    ['47e66e0000000001', { lat: 48.86, lng: 2.35 }],
    ['60188b0000000001', { lat: 35.68, lng: 139.76 }],
    ['89c2590000000001', { lat: 40.74, lng: -73.98 }],
    ['6b12ae0000000001', { lat: -33.87, lng: 151.21 }],
    ['d19340000000001', { lat: 38.72, lng: -9.14 }],
  ])('feature id %s is near its city', (cell, city) => {
    const rough = roughLinkPoint(`data=!4m2!3m1!1s0x${cell}:0x1`);
    expect(metresBetween(rough, city)).toBeLessThan(10_000);
  });
});

describe('guessing columns', () => {
  test.each([
    [
      'Dish name|Restaurant Name|Dish rating|Date of visit|Restaurant ID',
      'Ramen|Ichiran|5|2025-05-03|a1',
      'dish|name|rating|date|',
    ],
    [
      'Nom|Plat|Note|Prix|Avis',
      'Flore|Soupe|4|12|Bon',
      'name|dish|rating|price|notes',
    ],
    ['Name|Lat|Long|How long', '1884|35|139|30', 'name|lat|lng|'],
    ['Place|Note|Order|Visited', 'Flore|Good|1|yes', 'name|notes||visited'],
    ['店名|料理|評価|メモ', '一蘭|ラーメン|5|うまい', 'name|dish|rating|notes'],
    ['Location|Food|Service|Overall', 'Flore|4|3|4', 'name|||rating'],
    [
      'Name|Food rating|Service rating|Overall rating',
      'Flore|4|3|5',
      'name|||rating',
    ],
    ['Name|Service score|Food score', 'Flore|4|3', 'name||rating'],
    ['Name|Food stars|Total score', 'Flore|4|3', 'name||rating'],
    [
      'Name|Added|Visited|State|Country|Rank',
      'Flore|2025-01-02|2025-05-03|ME|USA|3',
      'name|savedDate|date|state|country|rank',
    ],
    ['Name|Tried|Drink', 'Flore|yes|Negroni', 'name|visited|dish'],
    ['Name|Location|Google rating', 'Flore|48.85, 2.33|4.1', 'name|position|'],
    [
      'Ravintola|Päivä|Hinta|Arvio',
      'Olo|3.5.2025|45 €|4/5',
      'name|date|price|rating',
    ],
  ])('%s', (headers, row, fields) =>
    expect(
      guessFields(
        headers.split('|'),
        row.split('|').map(cell => [cell]),
      ).join('|'),
    ).toBe(fields),
  );
});

describe('what is plainly not food', () => {
  test.each([
    ['Van Gogh Museum', '', []],
    ['Hyde Park', '', []],
    ['新宿駅', '', []],
    ['Patta', 'shopping', []],
    ['Juniper Hair Salon', '', []],
    ['Smile Studio', '', ['Dentists']],
  ])('%s is not', (...row) => expect(isPlainlyNotFood(...row)).toBe(true));

  test.each([
    ['Museum Tavern', '', []],
    ['Park Chinois', '', []],
    ['The Castle', '', []],
    ['Eleven Madison Park', 'restaurant', []],
    ['Ramiro', '', ['near the station']],
  ])('%s may be', (...row) => expect(isPlainlyNotFood(...row)).toBe(false));
});
