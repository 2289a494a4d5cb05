import { WATCH_RADIUS_KM } from '@/constants/limits';
import type { DistanceUnit } from '@/types/geo';
import { withRegionMarks } from '@/utils/region';
import { METRES_PER_MILE } from '../geo';

const STEPS = [0.5, 1, 2, 5, 10, 20, 30, 50];

const kmPer = (unit: DistanceUnit) =>
  unit === 'km' ? 1 : METRES_PER_MILE / 1000;

/** Round radii in the user's unit, as kilometres. */
export const watchRadiusChoices = (unit: DistanceUnit): number[] =>
  STEPS.map(step => step * kmPer(unit)).filter(
    km => km >= WATCH_RADIUS_KM.min && km <= WATCH_RADIUS_KM.max,
  );

export const watchRadiusLabel = (km: number, unit: DistanceUnit): string =>
  withRegionMarks(`${Number((km / kmPer(unit)).toFixed(1))} ${unit}`);

export const nearestWatchRadius = (km: number, unit: DistanceUnit): number =>
  watchRadiusChoices(unit).reduce((best, choice) =>
    Math.abs(Math.log(choice / km)) < Math.abs(Math.log(best / km))
      ? choice
      : best,
  );
