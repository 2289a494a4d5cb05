import './nativeHalves';
import haptics from 'expo-haptics/src/ExpoHaptics';
import { DAY } from '@/constants/time';
import { platform } from '@/native/platform';
import { pinChoice } from '@/rules/places/placeIdentity';
import { EVERY_PLACE } from '@/rules/places/listing';
import { deleteEntry } from '@/services/entries/deleteEntry';
import { launcherOf } from '@/services/launch';
import { saveTip } from '@/services/tips/editTip';
import { SAMPLE_TIPS } from '../../dev/sample/samplePlaces';
import { removeRoot } from '../native/phoneFiles';
import { logDish } from '../support/core';
import { takePhoto } from '../sync/devices';
import { bootPhone, faultsOf, nameOf } from './phone';

let phone;
let core;

beforeAll(async () => {
  phone = bootPhone();
  phone.resize(390, 844);
  core = await launcherOf(platform.device).open();
});

afterAll(() => {
  phone.stop();
  removeRoot();
});

test('a dish logged through the phone’s own path is stored, with a tap for its stars and for Save', async () => {
  await phone.press('Add entry');
  await phone.type('Dish name', 'Pho');
  await phone.press('4 stars');
  await phone.press('Save');
  await phone.find('Edit');

  expect(
    await core.journal.all('SELECT dishName, rating FROM entries'),
  ).toEqual([{ dishName: 'Pho', rating: 4 }]);
  expect(phone.text()).toMatch(/\d:\d\d\s[AP]M/);
  expect(haptics.impactAsync).toHaveBeenCalledTimes(2);
  expect([...phone.faults]).toEqual([]);
});

test('the check finds loose text and nested controls', () => {
  const button = (...children) => ({
    type: 'View',
    props: { role: 'button' },
    children,
  });
  expect(faultsOf(button(button('0')))).toEqual([
    '"0" is nested in the control "0"',
    '"0" is outside <Text>',
  ]);
});

describe('with a journal', () => {
  const TABS = ['Map', 'Journal', 'Places', 'Tags', 'Settings'];
  /** These start long work, or take away what the later screens show. */
  const LEFT_ALONE =
    /^(Export journal|Restore|Delete|Remove|Identify|Save|Back|Close|Cancel)/;
  /** Rows and figures are many, and lead only to routes that are opened anyway. */
  const ROW_OR_FIGURE = /^(?!Photo|.*best rating).*\d/;
  const LONGEST_MENU = 10;
  let params;

  beforeAll(async () => {
    const photo = await takePhoto(core);
    const now = Date.now();
    const day = daysAgo =>
      new Date(now - daysAgo * DAY).toISOString().slice(0, 10);
    const { id: entryId } = await logDish(core, {
      dishName: 'Ramen',
      photos: [photo],
      tagNames: ['spicy'],
      companions: ['Mum'],
    });
    for (const daysAgo of [3, 4]) {
      const place = pinChoice(
        { lat: 41.15, lng: -8.61 + daysAgo / 100 },
        `Café ${daysAgo}`,
      );
      await logDish(core, {
        dishName: 'Ramen',
        place,
        eatenAt: now - daysAgo * DAY,
      });
    }
    await deleteEntry(core, (await logDish(core)).id);
    await saveTip(core, SAMPLE_TIPS[0]);
    const { placeId, family } = await core.journal.get(
      'SELECT * FROM entries WHERE id = ?',
      [entryId],
    );
    const [tipId] = await core.journal.column(
      "SELECT id FROM records WHERE type = 'tip'",
    );
    params = {
      EntryEditor: { entryId },
      EntryDetail: { entryId },
      PhotoViewer: { entryId, photoId: photo.id },
      Place: { placeId },
      Family: { familyKey: family },
      FigureEntries: { title: 'Ramen', scope: { family } },
      Year: { year: day(0).slice(0, 4) },
      Trip: { fromDay: day(4), toDay: day(3) },
      City: EVERY_PLACE,
      Tip: { tipId },
      ExportList: { title: 'Ramen', of: 'entries', ids: [entryId] },
    };
  });

  async function open(name) {
    for (let left = 3; left && phone.sheet(); left--) {
      await phone.press('Close');
    }
    // A screen may first go back a step of its own, or ask about what was typed.
    for (let left = 5; left && phone.navigation().getState().index; left--) {
      phone.navigation().popToTop();
      await phone.settle();
      const discard = phone
        .buttons()
        .find(each => /^Discard/.test(nameOf(each)));
      if (discard && phone.sheet()) {
        await phone.press(discard);
      }
    }
    if (TABS.includes(name)) {
      await phone.press(name);
    } else {
      phone.navigation().navigate(name, params[name]);
      await phone.settle();
    }
  }

  const whereabouts = () => {
    const { routes } = phone.navigation().getState();
    return [
      routes.at(-1).name,
      routes[0].state?.index ?? 0,
      phone.sheet(),
    ].join();
  };

  /** Presses each button that `reach` leads to, and those of each new sheet that is a menu. */
  async function pressEverything(reach, sheets) {
    await reach();
    const start = whereabouts();
    for (const name of new Set(phone.buttons().map(nameOf))) {
      const button = phone.buttons().find(each => nameOf(each) === name);
      if (
        button &&
        !TABS.includes(name) &&
        !LEFT_ALONE.test(name) &&
        !ROW_OR_FIGURE.test(name)
      ) {
        await phone.press(button);
        const sheet = phone.sheet();
        if (
          sheet &&
          !sheets.has(sheet) &&
          sheets.add(sheet) &&
          !sheet.endsWith('?') &&
          phone.buttons().length <= LONGEST_MENU
        ) {
          let isOpen = true;
          await pressEverything(async () => {
            if (!isOpen) {
              await reach();
              const opener = phone
                .buttons()
                .find(each => nameOf(each) === name);
              await (opener && phone.press(opener));
            }
            isOpen = false;
          }, sheets);
        }
        if (whereabouts() !== start) {
          await reach();
        }
      }
    }
  }

  test.each([
    ['phone', 390, 844],
    ['tablet', 1024, 768],
  ])(
    'every route opens at %s width, with the sheets that its buttons lead to',
    async (_size, width, height) => {
      const sheets = new Set();
      const [, ...routes] = phone.navigation().getState().routeNames;
      phone.resize(width, height);
      for (const name of [...TABS, ...routes]) {
        await open(name);
        expect(whereabouts()).toMatch(
          TABS.includes(name) ? `Tabs,${TABS.indexOf(name)},` : `${name},`,
        );
        await pressEverything(() => open(name), sheets);
      }

      expect([...phone.faults]).toEqual([]);
      expect(sheets.size).toBeGreaterThan(20);
    },
  );
});
