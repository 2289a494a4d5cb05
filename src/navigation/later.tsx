import { type ComponentType, Suspense, use } from 'react';
import type { SCREENS } from './laterScreens';

type Screens = typeof SCREENS;

let loading: Promise<Screens> | undefined;
let loaded: Screens | undefined;
const components = new Map<string, ComponentType<object>>();

export const loadLaterScreens = () =>
  (loading ??= import('./laterScreens').then(code => (loaded = code.SCREENS)));

/** A screen whose code launch does not wait for. Unlike `lazy`, it does not suspend once that is in. */
export function later(name: keyof Screens): ComponentType<object> {
  function Loaded(props: object) {
    const Screen = (loaded ?? use(loadLaterScreens()))[
      name
    ]() as ComponentType<object>;
    return <Screen {...props} />;
  }
  const Later =
    components.get(name) ??
    ((props: object) => (
      <Suspense>
        <Loaded {...props} />
      </Suspense>
    ));
  components.set(name, Later);
  return Later;
}
