import { useCallback, useEffect, useState } from 'react';
import {
  type EditorStart,
  startEditing,
  startNextDish,
} from '@/services/editor/drafts';
import type { EntryForm } from '@/types/drafts';
import type { EditorTarget } from '@/types/routes';
import { useCore } from '../useCore';

/** What the editor starts from. It is read once, so that a sync never resets the form. */
export function useEditorStart(target: EditorTarget | undefined) {
  const core = useCore();
  const [state, setState] = useState<{
    start?: EditorStart | null;
    failed: boolean;
  }>({ failed: false });

  const adopt = useCallback((loading: Promise<EditorStart | null>) => {
    loading.then(
      start => setState({ start, failed: false }),
      () => setState({ failed: true }),
    );
  }, []);
  const retry = useCallback(
    () => adopt(startEditing(core, target ?? {})),
    [adopt, core, target],
  );
  useEffect(retry, [retry]);

  return {
    ...state,
    retry,
    startNext: (saved: EntryForm) => adopt(startNextDish(core, saved)),
  };
}
