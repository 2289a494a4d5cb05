import { MINUTE } from '@/constants/time';
import { contents } from '../import/support';
import { expectViewsToEqualRebuild } from '../support/views';
import { problemOn, syncInTurn } from '../sync/devices';
import { ACTIONS } from './actions';
import { expectScreensToAgree, shownEntries, shownNotes } from './checks';
import { openTwoPhones } from './world';

// `CROSSING_SEED` and `CROSSING_RUNS` try other lives than those of `npm test`.
const FIRST_SEED = Number(process.env.CROSSING_SEED ?? 1);
const RUNS = Number(process.env.CROSSING_RUNS ?? 3);
const STEPS = 60;

const NAMES = Object.entries(ACTIONS).flatMap(([name, [weight]]) =>
  Array(weight).fill(name),
);

const entriesOn = async core =>
  Object.fromEntries(
    (await shownEntries(core)).map(({ id, dishName, notes }) => [
      id,
      { dishName, notes },
    ]),
  );

async function live(seed, history) {
  const { random, clock, phones } = await openTwoPhones(seed);
  const [undos, backups] = [new Map(), []];
  /** What people have typed and not deleted: each entry's latest fields, and the words in the notes of places and tips. */
  const model = { entries: {}, words: [] };

  async function act(phone, name, word) {
    const before = await entriesOn(phone.core);
    let result;
    const lifetime = random.chance(0.15) ? random.below(40) : Infinity;
    const survived = await phone.survives(lifetime, async () => {
      result = await ACTIONS[name][1]({
        core: phone.core,
        random,
        word,
        undos,
        backups,
      });
    });
    history.push(`${history.pop()}${survived ? '' : ', killed'}`);
    const { wrote, noted, removed = [], changed = [], merged } = result ?? {};
    const after = await entriesOn(phone.core);

    [...removed, ...changed].forEach(id => delete before[id]);
    removed.forEach(id => delete model.entries[id]);
    if (wrote) {
      const [id, fields] = wrote;
      before[id] = { ...before[id], ...fields };
      model.entries[id] = { ...model.entries[id], ...fields };
    }
    if (noted) {
      model.words.push(noted);
      expect(await shownNotes(phone.core)).toContain(noted);
    }
    expect(Object.keys(after)).toEqual(
      expect.arrayContaining(Object.keys(before)),
    );
    expect(after).toMatchObject(merged ? {} : before);
  }

  async function meet() {
    const [a, b] = phones.map(phone => phone.core);
    await syncInTurn(a, b, a, b, a);
    expect([problemOn(a), problemOn(b)]).toEqual([null, null]);
    expect(await entriesOn(a)).toMatchObject(model.entries);
    const shown = [...(await shownNotes(a)), ...(await shownNotes(b))];
    expect(model.words.filter(word => !shown.includes(word))).toEqual([]);
    expect(await entriesOn(b)).toEqual(await entriesOn(a));
    const sorted = async core =>
      Object.values(await contents(core)).map(list =>
        list.map(each => JSON.stringify(each)).sort(),
      );
    expect(await sorted(b)).toEqual(await sorted(a));
  }

  for (let step = 1; step <= STEPS; step++) {
    clock.advance(MINUTE);
    const phone = random.pick(phones);
    const name =
      step % 20 ? random.pick([...NAMES, ...Array(8).fill('sync')]) : 'meet';
    history.push(`${step} ${'AB'[phones.indexOf(phone)]} ${name}`);
    if (name === 'sync') {
      await phone.survives(random.pick([random.below(60), Infinity]), () =>
        syncInTurn(phone.core),
      );
    } else {
      await (name === 'meet' ? meet() : act(phone, name, `w${step}`));
    }
    await expectViewsToEqualRebuild(phone.core);
    await expectScreensToAgree(phone.core);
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
