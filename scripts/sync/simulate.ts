import { setImmediate as letSignalsIn } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { counted } from '@/utils/text';
import { removeEachSafeguard } from './safeguards';
import { runSchedule } from './simulation/schedule';

const USAGE = `npm run -s sync:simulate -- [options]
  --seed S       the first schedule (1)
  --runs N       how many schedules to run (200)
  --trace        print each schedule's steps
  --safeguards   remove each safeguard in turn from a copy of the source, and expect a failure`;

function readOptions() {
  const { values } = parseArgs({
    options: {
      seed: { type: 'string', default: '1' },
      runs: { type: 'string', default: '200' },
      trace: { type: 'boolean' },
      safeguards: { type: 'boolean' },
    },
  });
  if (!/^\d+$/.test(values.seed) || !/^[1-9]\d*$/.test(values.runs)) {
    throw new TypeError('--seed and --runs take whole numbers, --runs from 1.');
  }
  return { ...values, seed: Number(values.seed), runs: Number(values.runs) };
}

/** Stops at the first schedule that fails. */
async function simulate({ seed, runs, trace }: ReturnType<typeof readOptions>) {
  for (let current = seed; current < seed + runs; current++) {
    const { faults, log } = await runSchedule(current).catch(cause => {
      throw new Error(`Seed ${current} could not finish`, { cause });
    });
    if (trace) {
      console.log(log.join(' '));
    }
    for (const { kind, detail } of faults.slice(0, 5)) {
      console.log(`Seed ${current}: ${kind}. ${detail}`);
    }
    if (faults.length) {
      return false;
    }
    // A schedule never leaves the microtask queue, so Ctrl-C would go unheard.
    await letSignalsIn();
  }
  console.log(`${counted(runs, 'schedule')} passed, from seed ${seed}.`);
  return true;
}

try {
  const options = readOptions();
  const run = options.safeguards ? removeEachSafeguard : simulate;
  process.exitCode = 1;
  run(options).then(passed => (process.exitCode = passed ? 0 : 1));
} catch (error) {
  console.error(`${(error as Error).message}\n\n${USAGE}`);
  process.exitCode = 2;
}
