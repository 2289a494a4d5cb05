import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { stillListed } from '@/db/lists';
import { logged } from '@/utils/log';
import { useCore } from '../useCore';

const LISTED = ['entries', 'places', 'tips'];

/** The ids ticked in a list, less any that sync takes away. `chosen` is null until selecting starts. */
export function useSelection() {
  const [chosen, setChosen] = useState<ReadonlySet<string> | null>(null);
  const active = chosen !== null;

  /** Starts selecting, with exactly these ticked. */
  const select = useCallback(
    (ids: readonly string[] = []) => setChosen(new Set(ids)),
    [],
  );
  /** Ticks them all, unless they all are ticked. It starts selecting too. */
  const toggle = useCallback(
    (ids: readonly string[]) =>
      setChosen(current => {
        const next = new Set(current);
        const allTicked = ids.every(id => next.has(id));
        ids.forEach(id => (allTicked ? next.delete(id) : next.add(id)));
        return next;
      }),
    [],
  );
  const end = useCallback(() => setChosen(null), []);

  useEffect(() => {
    if (active) {
      Keyboard.dismiss();
    }
  }, [active]);
  const { journal } = useCore();
  useEffect(() => {
    async function dropGone(ticked: ReadonlySet<string>) {
      const left = await stillListed(journal, ticked);
      if (left.length < ticked.size) {
        setChosen(current => (current === ticked ? new Set(left) : current));
      }
    }
    if (chosen?.size) {
      return journal.subscribe(({ topics }) => {
        if (LISTED.some(table => topics.has(table))) {
          dropGone(chosen).catch(logged('selection.follow'));
        }
      });
    }
  }, [journal, chosen]);
  useFocusEffect(
    useCallback(() => {
      if (active && Platform.OS === 'android') {
        return BackHandler.addEventListener('hardwareBackPress', () => {
          end();
          return true;
        }).remove;
      }
    }, [active, end]),
  );

  return { chosen, select, toggle, end };
}

export type Selection = ReturnType<typeof useSelection>;
