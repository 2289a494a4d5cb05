import { useEffect, useEffectEvent, useState } from 'react';
import type { Core } from '@/services/core';
import {
  type EditorStart,
  startBlank,
  startEditing,
  startNextDish,
} from '@/services/editor/drafts';
import { alreadyRead, ofCore } from '@/services/queries/sharedQueries';
import type { EntryForm } from '@/types/drafts';
import type { EditorTarget } from '@/types/routes';
import { logError } from '@/utils/log';
import { useCore } from '../useCore';

/** A new entry is never read ahead, since each needs an id and a time of its own. */
export const editReading = (entryId: string) =>
  ofCore(startEditing, { entryId });

function startAtHand(core: Core, target?: EditorTarget) {
  if (target?.entryId) {
    return alreadyRead(core, editReading(target.entryId));
  }
  return target ? undefined : startBlank(core);
}

/** What the editor starts from. It is read once, so that a sync never resets the form. */
export function useEditorStart(target: EditorTarget | undefined) {
  const core = useCore();
  const [state, setState] = useState(() => ({
    target,
    start: startAtHand(core, target),
    failed: false,
  }));

  const adopt = (loading: Promise<EditorStart | null>) =>
    loading.then(
      start => setState({ target, start, failed: false }),
      error => {
        logError('editor.start', error);
        setState({ target, start: undefined, failed: true });
      },
    );
  const retry = () => adopt(startEditing(core, target ?? {}));

  const follow = useEffectEvent((wanted?: EditorTarget) => {
    if (state.start === undefined || state.target !== wanted) {
      void retry();
    }
  });
  useEffect(() => follow(target), [target]);

  return {
    start: state.start,
    failed: state.failed,
    retry,
    startNext: (saved: EntryForm) => adopt(startNextDish(core, saved)),
  };
}
