import { MINUTE } from './time';

export const MAX_ROLL_PHOTOS = 1000;

/** Positions indoors wander, so one table can span this much. */
export const SAME_MEAL_METRES = 100;

/** The longest pause within a meal: longer when both photos say that nobody moved. */
export const SAME_MEAL_PAUSE = { located: 90 * MINUTE, unlocated: 45 * MINUTE };

/** Further apart than this, two photos or pins may be of different places. */
export const NEXT_DOOR_METRES = 50;
