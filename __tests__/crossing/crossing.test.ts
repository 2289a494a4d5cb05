import { MINUTE } from '@/constants/time';
import { ExplainedError } from '@/utils/errors';
import { createRandom } from '../../dev/random';
import { exportOf, restore } from '../archive/support';
import { contents } from '../import/support';
import { expectViewsToEqualRebuild } from '../support/views';
import { problemOn } from '../sync/devices';
import { ACTIONS } from './actions';
import { expectScreensToAgree } from './checks';
import { factsOn } from './facts';
import { createLedger, matching, without } from './ledger';
import { createWorld } from './world';

// `CROSSING_SEED` and `CROSSING_RUNS` try other lives than those of `npm test`.
const FIRST_SEED = Number(process.env.CROSSING_SEED ?? 1);
const RUNS = Number(process.env.CROSSING_RUNS ?? 3);
const STEPS = 60;
const MEETING_EVERY = 20;

const NAMES = Object.entries(ACTIONS).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);

/** A place with nothing to show is in no list, and in no backup. */
async function journalOn({ core, facts }) {
  const { places, ...rest } = await contents(core);
  const shown = places.filter(
    place => place.wantToTry || place.notes || place.tags.length,
  );
  return [
    shown,
    ...Object.values(rest),
    matching(facts, ['* photo', '* place', '* mark']),
  ].map(list => list.map(each => JSON.stringify(each)).sort());
}

async function live(seed, history) {
  const { random, clock, openPhone } = createWorld(seed);
  const phones = [await openPhone(), await openPhone()];
  const ledger = createLedger();
  const kept = { undos: new Map(), backups: [] };

  /** Does a deed and checks all that must hold after it. Gives the facts, or null if the app was killed. */
  async function perform(phone, name, deed, lifetime = Infinity) {
    history.push(`${'ABCD'[phones.indexOf(phone)]} ${name}`);
    clock.advance(MINUTE);
    const { core, facts: before = [] } = phone;
    let outcome;
    const survived = await phone.survives(lifetime, async () => {
      outcome = await deed
        .run()
        .catch(error =>
          error instanceof ExplainedError ? error : Promise.reject(error),
        );
    });
    const isAcknowledged = survived && !(outcome instanceof ExplainedError);
    if (!isAcknowledged) {
      history.push(
        `${history.pop()} (${survived ? outcome.message : 'killed'})`,
      );
    }

    const after = (phone.facts = await factsOn(phone.core));
    ledger.note(before, after, isAcknowledged ? deed : { ...deed, gives: [] });
    ledger.expectAllAmong(phones.flatMap(({ facts = [] }) => [...facts]));
    await expectViewsToEqualRebuild(phone.core);
    await expectScreensToAgree(phone.core);
    if (outcome?.undo && outcome.changed !== 0) {
      kept.undos.set(core, {
        run: () => outcome.undo({}),
        takes: without(after, before),
        // The other device's tag of that name may hide the loss until it is undone too.
        voids: matching(without(after, before), ['notes label']),
        gives: matching(without(before, after), ['* word', '* mark']),
      });
    }
    return survived ? after : null;
  }

  /** One time in three it is done twice: again on this device, or with the same choices on the other. */
  async function act(word) {
    const name = random.pick(NAMES);
    const [phone, other] = random.pick([phones, [...phones].reverse()]);
    const choices = random.below(2 ** 32);
    const plan = ({ core }) =>
      ACTIONS[name][1]({ core, random: createRandom(choices), word, ...kept });
    const lifetime = random.chance(0.25)
      ? random.below(random.pick([10, 40, 160]))
      : Infinity;
    const again = random.chance(1 / 3) && random.pick([phone, other]);

    const deed = await plan(phone);
    if (!deed) {
      return act(word);
    }
    const once = await perform(phone, `${name} ${word}`, deed, lifetime);
    if (once && again === phone) {
      expect(await perform(phone, `${name} again`, deed)).toEqual(once);
    } else if (again) {
      const same = await plan(again);
      await (same && perform(again, `${name} too`, same));
    }
  }

  async function sync(phone) {
    await perform(phone, 'sync', ACTIONS.sync[1](phone));
    expect(problemOn(phone.core)).toBeNull();
  }

  const [a, b] = phones;
  for (let step = 1; step <= STEPS; step++) {
    await act(`w${String(step).padStart(2, '0')}`);
    if (step % MEETING_EVERY === 0) {
      for (const phone of [a, b, a, b, a]) {
        await sync(phone);
      }
      expect(await journalOn(b)).toEqual(await journalOn(a));
    }
  }

  // A move to a new phone, by way of the cloud and by way of a backup.
  phones.push(await openPhone(), await openPhone());
  const { uri } = await exportOf(a.core);
  await sync(phones[2]);
  await perform(phones[3], 'restore', {
    run: () => restore(phones[3].core, uri),
  });
  for (const phone of phones.slice(2)) {
    expect(await journalOn(phone)).toEqual(await journalOn(a));
  }
}

test.each(Array.from({ length: RUNS }, (_, run) => FIRST_SEED + run))(
  'in life %d on two devices nothing acknowledged is lost, the derived tables equal a rebuild, and the screens agree',
  async seed => {
    const history = [];
    await live(seed, history).catch(error => {
      throw new Error(`After ${history.join('; ')}\n${error.stack}`);
    });
  },
);
