import { useRef } from 'react';
import { useFeedback } from './useFeedback';

export const DISCARD_QUESTION = {
  title: 'Discard changes?',
  message: 'What you typed has not been saved.',
  verb: 'Discard',
  refusal: 'Keep editing',
  danger: true,
};

/** For a sheet whose form keeps its own state: `cancel` asks first if the form has said that it is edited. */
export function useDiscardGuard(close: () => void) {
  const { confirm } = useFeedback();
  const edited = useRef(false);
  function done() {
    edited.current = false;
    close();
  }
  return {
    done,
    onEdit() {
      edited.current = true;
    },
    cancel: async () =>
      (!edited.current || (await confirm(DISCARD_QUESTION))) && done(),
  };
}
