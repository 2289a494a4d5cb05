import { parsePrice, priceText } from '@/rules/price';
import {
  dayLabel,
  distanceLabel,
  kcalLabel,
  mealTimeLabel,
  priceLabel,
} from '@/rules/labels';
import { followRegion } from '@/utils/region';
import { exportOf, openPhone } from '../archive/support';
import { logDish } from '../support/core';

const region = (locale, hour12, [groupMark, decimalMark]) => ({
  locale,
  hour12,
  groupMark,
  decimalMark,
});
const AMERICAN = region('en-US', true, ',.');
const GERMAN = region('de-DE', false, '.,');
const TIME = { eatenAt: Date.UTC(2027, 0, 8, 14), utcOffset: 0 };

afterEach(() => followRegion());

test.each([
  [
    undefined,
    '8 January 2027|Fri 8 Jan, 14:00|US$1,234.50|JP¥900|1,200 kcal|1.2 km',
  ],
  [
    AMERICAN,
    'January 8, 2027|Fri, Jan 8, 2:00 PM|$1,234.50|¥900|1,200 kcal|1.2 km',
  ],
  [
    GERMAN,
    '8 January 2027|Fri 8 Jan, 14:00|1.234,50 $|900 ¥|1.200 kcal|1,2 km',
  ],
  [
    region('en-CA', false, ',.'),
    'January 8, 2027|Fri, Jan 8, 14:00|US$1,234.50|JP¥900|1,200 kcal|1.2 km',
  ],
])('%j shows %s', (formats, expected) => {
  followRegion(formats);
  const labels = [
    dayLabel('2027-01-08'),
    mealTimeLabel(TIME, '2027-03-01'),
    priceLabel(1234.5, 'USD'),
    priceLabel(900, 'JPY'),
    kcalLabel(1200),
    distanceLabel(1200, 'km'),
  ];
  expect(labels.join('|').replace(/\s/g, ' ')).toBe(expected);
});

test('the price field shows the region’s mark, and reads it back', () => {
  followRegion(GERMAN);
  expect(priceText(12.5, 'EUR')).toBe('12,50');
  expect(parsePrice(priceText(1.234, 'KWD'), 'KWD')).toBe(1.234);
});

test('an export is the same in every region', async () => {
  const core = await openPhone();
  await logDish(core, { ...TIME, priceAmount: 1234.5, currency: 'USD' });
  const exports = [];
  for (const formats of [undefined, AMERICAN, GERMAN]) {
    followRegion(formats);
    const { text } = await exportOf(core);
    exports.push(text('entries.csv') + text('places.geojson'));
  }
  expect(new Set(exports).size).toBe(1);
});
