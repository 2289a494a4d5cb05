import { MINUTE } from './time';

export const MAX_ROLL_PHOTOS = 200;

/** Positions indoors wander, so one table can span this much. */
export const SAME_MEAL_METRES = 100;

/** The longest pause within a meal: longer when both photos say that nobody moved. */
export const SAME_MEAL_PAUSE = { located: 90 * MINUTE, unlocated: 45 * MINUTE };

/** Photos split from a meal keep its place, unless they were taken further away than this. */
export const NEXT_DOOR_METRES = 50;
