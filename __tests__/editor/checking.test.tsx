import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { useEntryForm } from '@/hooks/editor/useEntryForm';
import { HostContext } from '@/hooks/useCore';
import { pinChoice } from '@/rules/places/placeIdentity';
import { startBlank } from '@/services/editor/drafts';
import { openTestCore } from '../support/core';

const PLACE = pinChoice({ lat: 38.71, lng: -9.14 });
const SCREEN = { addListener: () => () => {} };

/** Taps Save on a rated dish with no place, and runs `meanwhile` while it is being checked. */
async function check(meanwhile) {
  const core = await openTestCore();
  const blank = startBlank(core);
  const form = { ...blank.form, dishName: 'Bifana', rating: 4 };
  const start = { ...blank, form };
  const { result, unmount } = await renderHook(() => useEntryForm(start), {
    wrapper: ({ children }) => (
      <HostContext value={{ core }}>
        <NavigationContext value={SCREEN}>{children}</NavigationContext>
      </HostContext>
    ),
  });
  const onErrors = jest.fn();
  let values;
  await act(async () => {
    const checking = result.current.checked(onErrors);
    meanwhile?.(result.current.form);
    values = await checking;
  });
  await unmount();
  return { values, wrong: Object.keys(onErrors.mock.lastCall?.[0] ?? {}) };
}

test('Save says that the place is missing', async () => {
  expect(await check()).toEqual({ values: null, wrong: ['place'] });
});

test('Save goes ahead when the place arrives during the check', async () => {
  expect(await check(form => form.setValue('place', PLACE))).toMatchObject({
    values: { dishName: 'Bifana', place: PLACE },
    wrong: [],
  });
});
