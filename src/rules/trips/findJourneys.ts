import { DAY } from '@/constants/time';
import type { Point } from '@/types/geo';
import type { Journey, Stay } from '@/types/trips';
import { metresBetween } from '../geo';
import { centreOfSquare } from './squares';

const REGION_METRES = 80_000;

/* All in days. */
const LONGEST_GAP_IN_A_VISIT = 5;
const LONGEST_GAP_IN_A_SPELL = 60;
const LONGEST_VISIT = 45;
const SHORTEST_HABIT = 35;
const VISITS_OF_A_HABIT = 4;

interface Region {
  centre: Point;
  stays: Stay[];
}

/** A stretch of time with meals in one region. */
interface Spell {
  region: Region;
  days: number[];
  first: number;
  last: number;
  usual: boolean;
}

/** The busiest squares gather those around them. */
function regionsOf(stays: readonly Stay[]): Region[] {
  const regions: Region[] = [];
  for (const stay of [...stays].sort(
    (a, b) => b.days.length - a.days.length || a.square - b.square,
  )) {
    const centre = centreOfSquare(stay.square);
    const near = regions.find(
      region =>
        Math.abs(region.centre.lat - centre.lat) < 1 &&
        metresBetween(region.centre, centre) <= REGION_METRES,
    );
    if (near) {
      near.stays.push(stay);
    } else {
      regions.push({ centre, stays: [stay] });
    }
  }
  return regions;
}

function runsOf(
  days: Iterable<number>,
  continues: (a: number, b: number) => boolean,
) {
  const runs: number[][] = [];
  let previous: number | undefined;
  for (const day of Int32Array.from(days).sort()) {
    if (previous === undefined || !continues(previous, day)) {
      runs.push([day]);
    } else if (day > previous) {
      runs[runs.length - 1]?.push(day);
    }
    previous = day;
  }
  return runs.map(run => ({
    days: run,
    first: run[0] ?? 0,
    last: run.at(-1) ?? 0,
  }));
}

const within = (gap: number) => (a: number, b: number) => b - a <= gap;

/** It is part of someone's life if they ate at Home, stayed long, or kept coming back, as a commuter does. */
function spellsOf(region: Region): Spell[] {
  const daysOf = (stays: Stay[]) =>
    ([] as number[]).concat(...stays.map(stay => stay.days));
  const homeDays = daysOf(region.stays.filter(stay => stay.atHome));
  return runsOf(daysOf(region.stays), within(LONGEST_GAP_IN_A_SPELL)).map(
    spell => {
      const { days, first, last } = spell;
      const visits = runsOf(days, within(LONGEST_GAP_IN_A_VISIT));
      const usual =
        homeDays.some(day => day >= first && day <= last) ||
        visits.some(visit => visit.last - visit.first > LONGEST_VISIT) ||
        (visits.length >= VISITS_OF_A_HABIT && last - first >= SHORTEST_HABIT);
      return { ...spell, region, usual };
    },
  );
}

/** In a lull of the journal, someone still lives where they last did, or else where they next do. */
function homeDuring(spell: Spell, usual: Spell[]): Region | undefined {
  const begun = usual.filter(other => other.first <= spell.first);
  const [home] = begun.length
    ? begun.sort((a, b) => b.last - a.last)
    : [...usual].sort((a, b) => a.first - b.first);
  return home?.region;
}

const dayText = (day: number) => new Date(day * DAY).toISOString().slice(0, 10);

/** The runs of two or more days away from where someone usually ate at that time of their life, oldest first. */
export function findJourneys(stays: readonly Stay[]): Journey[] {
  const regions = regionsOf(stays);
  const spells = regions.length > 1 ? regions.flatMap(spellsOf) : [];
  const usual = spells.filter(spell => spell.usual);
  const homeDays = new Set<number>();
  const awayDays = new Map<number, Region[]>();
  const overDateLine = new Set<number>();
  for (const spell of spells) {
    const { region, days } = spell;
    const home = spell.usual ? region : homeDuring(spell, usual);
    for (const day of days) {
      if (home === region) {
        homeDays.add(day);
      } else {
        awayDays.set(day, [...(awayDays.get(day) ?? []), region]);
        if (home && Math.abs(home.centre.lng - region.centre.lng) > 180) {
          overDateLine.add(day);
        }
      }
    }
  }

  function staysAway(from: number, to: number) {
    // Over the date line, the first meal back home can be dated before the last one away.
    const until = to - Number(overDateLine.has(to));
    let day = from + 1;
    while (
      day < until &&
      day <= from + LONGEST_GAP_IN_A_VISIT &&
      !homeDays.has(day)
    ) {
      day++;
    }
    return day >= until && to - from <= LONGEST_GAP_IN_A_VISIT;
  }

  return runsOf(awayDays.keys(), staysAway)
    .filter(run => run.days.length > 1)
    .map(({ days, first, last }) => {
      const visited = new Set(days.flatMap(day => awayDays.get(day) ?? []));
      const squares = [...visited].flatMap(region =>
        region.stays.map(stay => stay.square),
      );
      return {
        fromDay: dayText(first),
        toDay: dayText(last),
        squares: [...new Set(squares)],
      };
    });
}
