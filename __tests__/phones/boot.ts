import './native';
import { Platform } from 'react-native';
import { platform } from '@/native/platform';
import { launcherOf } from '@/services/launch';
import { makeTestPhoto } from '../../dev/node/testPhoto';
import { removeRoot } from '../native/phoneFiles';
import { pictureOf } from '../support/model';
import { fillJournal } from './journal';
import { person } from './native/media';
import {
  dismissPicker,
  hapticTap,
  sendToWatch,
  setCovered,
} from './native/system';
import { bootPhone } from './phone';
import { allSheetSites } from './sheetSites';
import { ABSENT, toursAt } from './tours';
import { faultsIn, isControl, nameOf, viewsIn } from './views';

let phone;
let core;

beforeAll(async () => {
  phone = bootPhone();
  phone.resize(390, 844);
  core = await launcherOf(platform.device).open();
});

afterEach(() => {
  const faults = [...phone.faults];
  phone.faults.clear();
  expect(faults).toEqual([]);
});

afterAll(() => {
  phone.stop();
  removeRoot();
});

test('a dish that is photographed, identified and rated is stored, and reaches the watch and the cloud', async () => {
  person.picks.push(await makeTestPhoto(pictureOf('pizza')));
  for (const name of [
    'Add entry',
    'Take photo',
    'Identify',
    'Use this',
    '5 stars',
    'Save',
  ]) {
    await phone.press(name);
  }
  await phone.find('Edit');

  expect(
    await core.journal.all(
      'SELECT dishName, rating FROM entries JOIN photos ON entryId = entries.id',
    ),
  ).toEqual([{ dishName: 'Pizza', rating: 5 }]);
  expect(phone.text()).toMatch(/\d:\d\d\s[AP]M/);
  expect(hapticTap).toHaveBeenCalledTimes(2);
  await phone.until('list on the watch', () =>
    sendToWatch.mock.lastCall?.[0].includes('Pizza'),
  );
  await open('Settings');
  // iCloud confirms an upload only at a later look.
  await phone.until('"Synced"', async () => {
    await phone.press('Sync now');
    return /^Synced/m.test(phone.text());
  });
});

test('the lock covers the app and puts the system’s date picker away, until the owner is back', async () => {
  async function turnLock(on) {
    await open('Settings');
    (await phone.find('Lock the journal')).props.onChange({
      nativeEvent: { value: on },
    });
    await phone.settle();
    expect(setCovered).toHaveBeenLastCalledWith(on);
  }
  const hasPicker = () =>
    Platform.OS === 'ios'
      ? viewsIn(phone.views()[0]).some(view => view.type === 'Modal')
      : !dismissPicker.mock.lastCall;

  await turnLock(true);
  for (const name of ['Journal', 'Filter and sort', 'From']) {
    await phone.press(name);
  }
  expect(hasPicker()).toBe(true);
  await phone.moveTo('background');
  expect(phone.views().filter(isControl).map(nameOf)).toEqual(['Unlock']);
  await phone.until('end to the picker', () => !hasPicker());
  await phone.moveTo('active');
  expect(phone.sheet()).toBe('Filter and sort');
  await turnLock(false);
});

test('the check finds loose text and nested controls', () => {
  const button = (...children) => ({
    type: 'View',
    props: { role: 'button' },
    children,
  });
  expect([...faultsIn(button(button('0')))]).toEqual([
    '"0" is nested in the control "0"',
    '"0" is outside <Text>',
  ]);
});

const TABS = ['Map', 'Journal', 'Places', 'Tags', 'Settings'];

async function open(route, params) {
  const navigation = phone.navigation();
  while (phone.sheet()) {
    await phone.press('Close');
  }
  // A screen may first go back a step of its own.
  await phone.until(
    'way back',
    () => !navigation.getState().index || navigation.popToTop(),
  );
  if (TABS.includes(route)) {
    await phone.press(route);
  } else {
    navigation.navigate(route, params);
    await phone.settle();
  }
  const { name, state } = navigation.getState().routes.at(-1);
  expect(name === 'Tabs' ? state.routeNames[state.index] : name).toBe(route);
}

describe.each([
  ['phone', 390, 844],
  ['tablet', 1024, 768],
])('at %s width', (size, width, height) => {
  let params;

  beforeAll(async () => {
    phone.resize(width, height);
    phone.opened.clear();
    params = await fillJournal(core);
  });

  /** Gives how many maps the screen has in a scrolling page. */
  async function dragMaps() {
    const mapIn = page =>
      viewsIn(page).find(
        ({ props }) => props.onTouchStart && props.pointerEvents === 'auto',
      );
    const pages = () =>
      phone
        .views()
        .filter(view => view.type === 'RCTScrollView' && mapIn(view));
    for (const [index, { props }] of pages().map(mapIn).entries()) {
      props.onTouchStart();
      await phone.settle();
      expect(pages()[index].props.scrollEnabled).toBe(false);
      props.onTouchEnd();
    }
    return pages().length;
  }

  test('every route opens, and stays still while a map in it is dragged', async () => {
    let maps = 0;
    const { routeNames, routes } = phone.navigation().getState();
    expect(routes[0].state.routeNames).toEqual(TABS);
    for (const route of [...TABS, ...routeNames.slice(1)]) {
      await open(route, params[route]);
      maps += await dragMaps();
    }
    expect(maps).toBeGreaterThan(0);
  });

  test.each(
    toursAt(size).map(tour => [
      tour.filter(step => typeof step === 'string').join(' > '),
      tour,
    ]),
  )('%s', async (_name, [route, ...steps]) => {
    await open(route, params[route]);
    for (const step of steps) {
      await (typeof step === 'string' ? phone.press(step) : step(phone, core));
    }
  });

  test('the tours have opened every sheet in the source', () => {
    expect(allSheetSites().filter(site => !phone.opened.has(site))).toEqual(
      ABSENT.map(file => expect.stringContaining(file)),
    );
  });
});
