import { LISBON } from '../support/core';

const HEADER = 'Name,Dish,Rating,Price,Date,Latitude,Longitude,Notes,Tags';
export const AT_TASCA = `${LISBON.lat + 0.0001},${LISBON.lng}`;
export const sheet = (...rows) => [HEADER, ...rows].join('\n');

export const MIXED = sheet(
  'Ramiro,Prawns,5,24.50,2025-05-23 20:15,38.7202,-9.13571,Loud,Seafood',
  'Ramiro,,4,,,38.7202,-9.13571,,',
  'O Trevo,Bifana,,,,38.7109,-9.14301,Stand at the bar,cheap;seafood',
  'Lost,Soup,3,,2025-05-24,,,,',
  'Lost,Stew,4,,2025-05-25,,,,',
  'City Museum,,,,,38.75,-9.15,,',
);

export const ramen = ({
  dish = 'Ramen',
  rating = 4,
  price = 18,
  date = '2025-05-23',
  notes = '',
  tags = '',
  at = AT_TASCA,
} = {}) => `Tasca,${dish},${rating},${price},${date},${at},${notes},${tags}`;
