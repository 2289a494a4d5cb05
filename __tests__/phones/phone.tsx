import { Profiler } from 'react';
import { AppRegistry, AppState, Dimensions } from 'react-native';
import { create } from 'react-test-renderer';
import { Sheet } from '@/components/modals/Sheet';
import { pause } from '@/utils/async';
import { onLogged } from '@/utils/log';
import { bridge } from './native/bridge';
import { faultsIn, isControl, nameOf, roleOf, textIn, viewsIn } from './views';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const PATIENCE = 30_000;

const listenersOf = ({ props }) =>
  [props.onInsetsChange, props.onLayout, props.onMapReady].filter(Boolean);
const isSheet = view => roleOf(view) === 'dialog';

/** Runs the real `index.js`. `faults` gathers all that goes wrong, and `opened` the site of each sheet that is drawn. */
export function bootPhone() {
  const faults = new Set();
  const opened = new Set();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const timers = jest.spyOn(globalThis, 'setTimeout');
  let frame;
  let known = new WeakSet();
  let [commits, inspected] = [0, 0];
  let views = [];
  let sheetTitles = '';

  // React draws in its own time, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest
    .spyOn(console, 'error')
    .mockImplementation((...words) => faults.add(words.join(' ')));
  // Libraries warn of each other's deprecations.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  onLogged(line => faults.add(JSON.stringify(line)));
  require('../../index');
  const Root = register.mock.lastCall[1]();
  const app = create(
    <Profiler id="app" onRender={() => commits++}>
      <Root />
    </Profiler>,
    { unstable_isConcurrent: true },
  );

  const isNew = thing => !known.has(thing) && known.add(thing);

  /** Sends the events that native views send once they are on the screen. */
  function announceViews() {
    const nativeEvent = { layout: frame, frame, insets: INSETS };
    app.root
      .findAll(
        node => typeof node.type === 'string' && listenersOf(node).length,
      )
      .filter(isNew)
      .flatMap(listenersOf)
      .forEach(listener => listener({ nativeEvent, persist() {} }));
  }

  function inspect() {
    const screen = { props: {}, children: [app.toJSON() ?? []].flat() };
    [...faultsIn(screen)].forEach(fault => faults.add(fault));
    // Searching the components is slow, so it waits for a sign of a new view.
    if (viewsIn(screen).flatMap(listenersOf).filter(isNew).length) {
      announceViews();
    }
    views = viewsIn(screen, view => view.props['aria-hidden']);

    const titles = views.filter(isSheet).map(nameOf).join();
    if (titles && titles !== sheetTitles) {
      app.root
        .findAll(node => node.props?.site)
        .filter(
          node =>
            node.findAll(each => each.type === Sheet || isSheet(each), {
              deep: false,
            }).length,
        )
        .forEach(node => opened.add(node.props.site));
    }
    sheetTitles = titles;
  }

  async function draw() {
    do {
      if (inspected !== commits) {
        inspected = commits;
        inspect();
      }
      await pause(1);
      await pause(1);
    } while (inspected !== commits);
  }
  bridge.meanwhile = draw;

  /** Waits until neither React nor native code has anything more to do. */
  async function settle() {
    for (let calls = -1; calls !== bridge.calls || bridge.pending;) {
      calls = bridge.calls;
      await draw();
    }
  }

  async function until(what, look) {
    for (const end = Date.now() + PATIENCE; Date.now() < end;) {
      await settle();
      const found = await look();
      if (found) {
        return found;
      }
    }
    const controls = views.filter(isControl).map(nameOf).join(' | ');
    throw new Error(`There is no ${what} among: ${controls} ${[...faults]}`);
  }

  /** The frontmost control with this name, or else with a name that contains it. */
  const find = name =>
    until(`"${name}"`, () => {
      const alike = views.filter(
        view => isControl(view) && nameOf(view).includes(name),
      );
      return alike.findLast(view => nameOf(view) === name) ?? alike.at(-1);
    });

  const sheet = () => views.findLast(isSheet);

  return {
    faults,
    opened,
    /** The app's background work has no off switch, so its timers are taken away. */
    stop() {
      timers.mockImplementation(() => 0);
      timers.mock.results.forEach(({ value }) => clearTimeout(value));
    },
    settle,
    until,
    find,
    async press(name) {
      (await find(name)).props.onClick({ nativeEvent: {} });
      await settle();
    },
    async pressPin({ lat }) {
      const pin = await until('pin', () =>
        views.find(
          ({ props }) => Math.abs(props.coordinate?.latitude - lat) < 1e-5,
        ),
      );
      pin.props.onPress({ nativeEvent: {}, stopPropagation() {} });
      await settle();
    },
    async type(name, text) {
      const { props } = await find(name);
      props.onFocus?.({ nativeEvent: {} });
      props.onChangeText(text);
      await settle();
    },
    views: () => views,
    async moveTo(state) {
      AppState.addEventListener.mock.calls.forEach(
        ([event, listener]) => event === 'change' && listener(state),
      );
      await settle();
    },
    sheet: () => sheet() && nameOf(sheet()),
    text: () =>
      views
        .filter(view => view.type === 'Text')
        .map(textIn)
        .join('\n'),
    navigation: () =>
      app.root.findAll(
        ({ props }) => props?.route?.name === 'Tabs' && props.navigation,
        { deep: false },
      )[0].props.navigation,
    resize(width, height) {
      const window = { width, height, scale: 2, fontScale: 1 };
      frame = { x: 0, y: 0, width, height };
      known = new WeakSet();
      Dimensions.set({ window, screen: window });
    },
  };
}
