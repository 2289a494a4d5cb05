import { readRecord } from '@/db/records';
import { changePlace, mergePlaces } from '@/services/places/editPlace';
import { movePlace } from '@/services/places/movePlace';
import { removePlaces } from '@/services/places/removePlaces';
import { retag } from '@/services/tags/retag';
import { pinTip } from '@/services/tips/editTip';
import { addTip, north, PORTO, wishFor } from '../../places/support';
import { onOne, onSome, rowsOf, someOf, TAGS, TIPS, VENUES } from '../choices';

const places = rowsOf('places');

const remarks = ({ random, word }) => ({
  notes: word,
  tagNames: someOf(random, TAGS),
});

export const PLACE_ACTIONS = {
  wish: [
    1,
    step => {
      const chosen = [step.random.pick(VENUES), remarks(step)];
      return {
        run: () => wishFor(step.core, ...chosen),
        gives: [`notes word ${step.word}`],
      };
    },
  ],
  notePlace: [
    2,
    onOne(places, async (id, { core, word }) => {
      const { notes } = await readRecord(core.journal, 'place', id);
      return {
        run: () =>
          changePlace(
            core,
            id,
            { notes: `${notes} ${word}`.trim() },
            { notes },
          ),
        gives: [`notes word ${word}`],
      };
    }),
  ],
  markPlace: [
    2,
    onOne(places, (id, { core, random }) => {
      const mark = random.pick(['isFavorite', 'wantToTry', 'isHome']);
      return {
        run: () => changePlace(core, id, { [mark]: true }),
        gives: [`${id} mark ${mark}`],
      };
    }),
  ],
  changePlace: [
    1,
    onOne(places, (id, { core, random }) => {
      const changes = random.pick([{ closed: true }, { name: 'Renamed' }]);
      return { run: () => changePlace(core, id, changes) };
    }),
  ],
  tagPlaces: [
    2,
    onSome(
      rowsOf('(SELECT id FROM places UNION SELECT id FROM tips)'),
      (ids, { core, word }) => ({
        run: () =>
          retag(core, 'place', ids, { addNames: [word], removeKeys: [] }, {}),
        gives: [`notes label ${word}`],
      }),
    ),
  ],
  movePlace: [
    1,
    onOne(places, (id, { core, random }) => {
      const to = random.pick([PORTO, north(3000)]);
      return {
        async run() {
          const before = await movePlace(core, id, to);
          return { undo: () => changePlace(core, id, before) };
        },
      };
    }),
  ],
  mergePlaces: [
    2,
    onOne(places, async (id, { core, random }) => {
      const kept = random.pick(await places(core));
      return { run: () => mergePlaces(core, id, kept) };
    }),
  ],
  removePlace: [
    1,
    onOne(places, async (id, { core }) => ({
      run: () => removePlaces(core, [id], {}),
      takes: await core.journal.column(
        `SELECT id FROM entries WHERE placeId = ? UNION SELECT ? || ' mark'
         UNION SELECT id || ' mark' FROM place_redirects WHERE targetId = ?`,
        [id, id, id],
      ),
    })),
  ],
  addTip: [
    2,
    step => {
      const chosen = [step.random.pick(TIPS), remarks(step)];
      return {
        run: () => addTip(step.core, ...chosen),
        gives: [`notes word ${step.word}`],
      };
    },
  ],
  pinTip: [
    2,
    onOne(rowsOf('tips'), (id, { core, random }) => {
      const place = random.pick(VENUES);
      return { run: () => pinTip(core, id, place) };
    }),
  ],
};
