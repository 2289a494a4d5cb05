import { DAY } from '@/constants/time';

/** Across a restart only the date tells how long it has been. It is believed this far. */
const MOST_UNMEASURED = 60 * DAY;
/** A longer leap of the date has to stand for this long before anything expires by it. */
const ON_TRIAL = DAY;

interface ClockReading {
  date: number;
  uptime: number;
}

export interface SteadyTime extends ClockReading {
  steady: number;
  /** The part of `steady` that only the date speaks for, and how much longer it has to stand. */
  doubt?: { length: number; trialLeft: number };
  /** How far the date has been set back. Setting it right again is no time passing. */
  setBack?: number;
}

const ifBelievable = (stretch: number) =>
  stretch > 0 && stretch <= MOST_UNMEASURED ? stretch : 0;

/** Moves on by the time that has really passed, however the date was set meanwhile. In doubt, the least. */
export function steadyTimeAt(then: SteadyTime, now: ClockReading): SteadyTime {
  const { doubt = { length: 0, trialLeft: 0 }, setBack = 0 } = then;
  const restarted = now.uptime < then.uptime;
  const measured = restarted ? now.uptime : now.uptime - then.uptime;
  const leap = now.date - then.date - measured;
  const believed = restarted ? ifBelievable(leap - setBack) : 0;
  const takenBack = Math.min(Math.max(0, -leap), doubt.length);
  const open =
    believed > ON_TRIAL
      ? { length: believed, trialLeft: ON_TRIAL }
      : {
          length: doubt.length - takenBack,
          trialLeft: doubt.trialLeft - measured - believed,
        };
  return {
    ...now,
    steady: Math.round(then.steady + measured + believed - takenBack),
    doubt: open.trialLeft > 0 ? open : undefined,
    setBack: ifBelievable(setBack - leap - takenBack),
  };
}

/** The time by which things may be erased for good. */
export const provenTime = ({ steady, doubt }: SteadyTime): number =>
  steady - (doubt?.length ?? 0);
