import { dayLabel, shortDayLabel, tenthsLabel } from '../labels';

/** "9 May to 14 May 2026". */
export const daysLabel = (from: string, to: string): string =>
  `${from.startsWith(to.slice(0, 4)) ? dayLabel(from, 'd MMM') : shortDayLabel(from)} to ${shortDayLabel(to)}`;

export const meanLabel = (mean: number): string => tenthsLabel(mean);
