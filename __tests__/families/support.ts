import { giveVerdict } from '@/services/families/rank';
import { readRanking, readStanding } from '@/services/families/readRanking';
import { standingText } from '@/rules/families/standing';
import { logDish } from '../support/core';

/** Logs each a minute after the last, with five stars unless it says otherwise. Gives them by name. */
export async function logAll(core, ...dishes) {
  const logged = {};
  for (const dish of dishes) {
    core.device.clock.advance(60_000);
    const fields = typeof dish === 'string' ? { dishName: dish } : dish;
    logged[fields.dishName] = await logDish(core, { rating: 5, ...fields });
  }
  return logged;
}

export const rankingOn = async (core, family, area = null, count = 50) =>
  (await readRanking(core.journal, family, area, count))?.entries.map(
    entry => entry.dishName,
  ) ?? null;

export async function standingOn(core, { id }) {
  const { standing, family } = await readStanding(core.journal, id);
  return standingText(standing, family.name);
}

/** Answers an entry's questions as someone who likes names early in the alphabet. Gives how many there were. */
export async function placeByName(core, { id }) {
  for (let asked = 0; ; asked++) {
    const { choice } = await readStanding(core.journal, id);
    if (!choice) {
      return asked;
    }
    const { entry, rival } = choice;
    core.device.clock.advance(1000);
    await giveVerdict(
      core,
      choice,
      (entry.dishName < rival.dishName ? entry : rival).id,
    );
  }
}
