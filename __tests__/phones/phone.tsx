import { Profiler } from 'react';
import { AppRegistry, Dimensions } from 'react-native';
import { NitroModules } from 'react-native-nitro-modules';
import { create } from 'react-test-renderer';
import { pause } from '@/utils/async';
import { onLogged } from '@/utils/log';

const CONTROL_ROLES = ['button', 'radio', 'checkbox', 'tab', 'link', 'switch'];
const TEXT_VIEWS = ['Text', 'TextInput'];

const roleOf = ({ props }) => props.role ?? props.accessibilityRole;
const isControl = view =>
  CONTROL_ROLES.includes(roleOf(view)) || view.type === 'TextInput';

const textIn = view =>
  typeof view === 'string' ? view : (view.children ?? []).map(textIn).join(' ');

/** Icons are letters of a font of their own. */
export const nameOf = view =>
  view.props['aria-label'] ??
  view.props.accessibilityLabel ??
  textIn(view)
    .replace(/\p{Co}/gu, '')
    .trim();

/** What a browser puts up with, and a phone does not. */
function* faultsIn(view, control) {
  if (control && isControl(view)) {
    yield `"${nameOf(view)}" is nested in the control "${nameOf(control)}"`;
  }
  for (const child of view.children ?? []) {
    if (typeof child !== 'string') {
      yield* faultsIn(child, isControl(view) ? view : control);
    } else if (!TEXT_VIEWS.includes(view.type)) {
      yield `"${child}" is outside <Text>`;
    }
  }
}

export const faultsOf = tree =>
  [tree].flat().flatMap(view => [...faultsIn(view)]);

const inFront = view =>
  typeof view === 'string' || view.props['aria-hidden']
    ? []
    : [view, ...(view.children ?? []).flatMap(inFront)];

/** Runs the real `index.js`. `faults` gathers all that goes wrong. */
export function bootPhone() {
  const faults = new Set();
  const sqlite = NitroModules.createHybridObject('NitroSQLite');
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const timers = jest.spyOn(globalThis, 'setTimeout');
  let laidOut = new WeakSet();
  let commits = 0;
  let views = [];

  // React draws in its own time, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest
    .spyOn(console, 'error')
    .mockImplementation((...words) => faults.add(words.join(' ')));
  // Libraries warn of each other's deprecations.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  // The editor starts the food model, which is not here.
  onLogged(
    line => line.event === 'food.ahead' || faults.add(JSON.stringify(line)),
  );
  require('../../index');
  const Root = register.mock.lastCall[1]();
  const app = create(
    <Profiler id="app" onRender={() => commits++}>
      <Root />
    </Profiler>,
    { unstable_isConcurrent: true },
  );

  function layOut() {
    const layout = { x: 0, y: 0, ...Dimensions.get('window') };
    for (const node of app.root.findAll(
      ({ type, props }) => typeof type === 'string' && props.onLayout,
    )) {
      if (!laidOut.has(node)) {
        laidOut.add(node);
        node.props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
    }
  }

  /** Waits until neither React nor the database has anything more to do. */
  async function settle() {
    for (let seen = -1; seen !== commits + sqlite.statements;) {
      seen = commits + sqlite.statements;
      if (commits) {
        layOut();
      }
      await pause(5);
      await pause(5);
    }
    const tree = app.toJSON();
    faultsOf(tree).forEach(fault => faults.add(fault));
    views = [tree].flat().flatMap(inFront);
  }

  async function find(name) {
    for (const end = Date.now() + 60_000; Date.now() < end;) {
      await settle();
      const view = views.findLast(
        each => isControl(each) && nameOf(each) === name,
      );
      if (view) {
        return view;
      }
    }
    throw new Error(
      `There is no "${name}" in: ${views.filter(isControl).map(nameOf)} ${[...faults]}`,
    );
  }

  async function press(control) {
    const view = typeof control === 'string' ? await find(control) : control;
    view.props.onClick({ nativeEvent: {} });
    await settle();
  }

  const sheet = () => views.findLast(view => roleOf(view) === 'dialog');

  return {
    faults,
    /** The app's background work has no off switch, so its timers are taken away. */
    stop() {
      timers.mockImplementation(() => 0);
      timers.mock.results.forEach(({ value }) => clearTimeout(value));
    },
    settle,
    find,
    press,
    sheet: () => sheet() && nameOf(sheet()),
    text: () =>
      views
        .filter(view => view.type === 'Text')
        .map(textIn)
        .join('\n'),
    buttons: () =>
      (sheet() ? inFront(sheet()) : views).filter(
        view => roleOf(view) === 'button' && view.props.onClick,
      ),
    type: async (name, text) => (await find(name)).props.onChangeText(text),
    navigation: () =>
      app.root.findAll(
        ({ props }) => props.route?.name === 'Tabs' && props.navigation,
        { deep: false },
      )[0].props.navigation,
    resize(width, height) {
      const window = { width, height, scale: 2, fontScale: 1 };
      laidOut = new WeakSet();
      Dimensions.set({ window, screen: window });
    },
  };
}
