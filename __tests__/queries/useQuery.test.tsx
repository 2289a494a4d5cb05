import { NavigationContext } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import { memo } from 'react';
import { LULL } from '@/constants/time';
import { HostContext } from '@/hooks/useCore';
import { useQuery } from '@/hooks/useQuery';
import { purgeExpired } from '@/services/purge';
import { ofCore, ofJournal, queryFor } from '@/services/queries/sharedQueries';
import { createTag } from '@/services/tags/editTags';
import { readTimeline } from '@/services/timeline/readTimeline';
import { logDish, openTestCore } from '../support/core';

let core;
let dishes;

beforeEach(async () => {
  core = await openTestCore();
  await logDish(core, { dishName: 'Bifana' });
  dishes = jest.fn((db, rating = 0) =>
    db.column('SELECT dishName FROM entries WHERE rating >= ? ORDER BY 1', [
      rating,
    ]),
  );
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
afterEach(() => jest.useRealTimers());

const wait = (time = 1) => act(() => jest.advanceTimersByTimeAsync(time));

const Reader = memo(({ reading, seen }) => {
  seen.push(useQuery(reading));
  return null;
});

/** A screen that follows a reading, with what each of its renders was given. */
function mount(first, screen = undefined) {
  const seen = [];
  const host = { core };
  const tree = reading => (
    <HostContext value={host}>
      <NavigationContext value={screen}>
        <Reader reading={reading} seen={seen} />
      </NavigationContext>
    </HostContext>
  );
  const view = render(tree(first));
  return {
    seen,
    now: () => seen.at(-1),
    ask: next => view.rerender(tree(next)),
    close: view.unmount,
  };
}

test('a second screen has the data in its first render, from the same read', async () => {
  mount(ofJournal(dishes));
  await wait();
  const second = mount(ofJournal(dishes));
  await wait();
  expect(second.seen.map(query => query.data)).toEqual([['Bifana']]);
  expect(dishes).toHaveBeenCalledTimes(1);
});

test('a write renders again only if it changed the answer', async () => {
  const screen = mount(ofJournal(dishes, 4));
  await wait();
  const renders = screen.seen.length;
  await createTag(core, { name: 'spicy', color: '#EF4444' });
  await wait();
  expect(dishes).toHaveBeenCalledTimes(1);

  await logDish(core, { dishName: 'Gruel', rating: 1 });
  await wait();
  expect([dishes.mock.calls.length, screen.seen.length]).toEqual([2, renders]);

  await logDish(core, { dishName: 'Pho', rating: 5 });
  await wait();
  expect(screen.now().data).toEqual(['Bifana', 'Pho']);
});

test('a purge with nothing to erase has no screen read again', async () => {
  const timeline = jest.fn(readTimeline);
  mount(ofCore(timeline, null, 1));
  await wait();
  await purgeExpired(core);
  await wait();
  expect(timeline).toHaveBeenCalledTimes(1);
});

test('the last answer stays until new arguments have theirs, and while nothing is asked', async () => {
  const screen = mount(ofJournal(dishes));
  await wait();
  screen.ask(null);
  await wait();
  expect(screen.now().data).toEqual(['Bifana']);
  screen.ask(ofJournal(dishes, 5));
  expect(screen.now()).toMatchObject({ data: ['Bifana'], outdated: true });
  await wait();
  expect(screen.now()).toMatchObject({ data: [], outdated: false });
});

test('an answer that was read ahead is never shown after a write has outdated it', async () => {
  await queryFor(core, ofJournal(dishes)).refresh();
  await logDish(core, { dishName: 'Pho' });
  const screen = mount(ofJournal(dishes));
  await wait();
  expect(screen.seen.map(query => query.data)).toEqual([
    undefined,
    ['Bifana', 'Pho'],
  ]);
});

test('an answer goes with its last screen, since not every change is announced', async () => {
  const first = mount(ofJournal(dishes));
  await wait();
  first.close();
  await core.journal.run("UPDATE entries SET dishName = 'Prego'");
  const second = mount(ofJournal(dishes));
  await wait();
  expect(second.seen.map(query => query.data)).toEqual([undefined, ['Prego']]);
});

test('a screen that is behind another reads after a lull', async () => {
  const behind = mount(ofJournal(dishes), {
    isFocused: () => false,
    getState: () => ({ type: 'stack', routes: [], index: 0 }),
    addListener: () => () => {},
  });
  await wait();
  await logDish(core, { dishName: 'Pho' });
  await wait();
  expect(behind.now().data).toEqual(['Bifana']);
  await wait(LULL);
  expect(behind.now().data).toEqual(['Bifana', 'Pho']);
});

test('a failure is shown, and can be tried again', async () => {
  dishes.mockRejectedValueOnce(new Error('Busy'));
  const screen = mount(ofJournal(dishes));
  await wait();
  expect(screen.now().failed).toBe(true);
  screen.now().retry();
  await wait();
  expect(screen.now()).toMatchObject({ failed: false, data: ['Bifana'] });
});

test('a further page keeps the rows above it, and a write reads them all afresh', async () => {
  const onDay = day =>
    logDish(core, { dishName: `Dish ${day}`, eatenAt: day * 86_400_000 });
  for (let day = 1; day <= 30; day++) {
    await onDay(day);
  }
  const screen = mount(ofCore(readTimeline, null, 1));
  await wait();
  screen.ask(ofCore(readTimeline, null, 2));
  await wait();
  const names = () =>
    screen.now().data.meals.map(meal => meal.dishes[0].dishName);
  const older = Array.from({ length: 30 }, (_, i) => `Dish ${30 - i}`);
  expect(names()).toEqual(['Bifana', ...older]);

  await onDay(31);
  await wait();
  expect(names()).toEqual(['Bifana', 'Dish 31', ...older]);
});

test('another tab reads again only once it is chosen', async () => {
  let choose;
  const tab = mount(ofJournal(dishes), {
    isFocused: () => false,
    getState: () => ({ type: 'tab', routes: [{ key: 'Map' }], index: 0 }),
    addListener(_focus, listener) {
      choose = listener;
    },
  });
  await wait();
  await logDish(core, { dishName: 'Pho' });
  await wait(100 * LULL);
  expect(dishes).toHaveBeenCalledTimes(1);
  void choose();
  await wait();
  expect(tab.now().data).toEqual(['Bifana', 'Pho']);
});

test('answers that are close together come at once, and a slow one holds up no other for long', async () => {
  const after = (_core, time) =>
    new Promise(resolve => setTimeout(resolve, time, time));
  const screens = [5, 15, 500].map(time => mount(ofCore(after, time)));
  const shown = () => screens.map(screen => screen.now().data);
  await wait(10);
  expect(shown()).toEqual([undefined, undefined, undefined]);
  await wait(40);
  expect(shown()).toEqual([5, 15, undefined]);
  await wait(450);
  expect(shown()).toEqual([5, 15, 500]);
});
