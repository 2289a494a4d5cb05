import { useContext, useId, useLayoutEffect, useRef } from 'react';
import { SheetRegistryContext } from './SheetHost';
import type { SheetContent } from './SheetPage';

/** Keeps a sheet open while it has content. A tap may give it ahead to the function returned, which saves a render. */
export function useSheet(content: SheetContent | null) {
  const id = useId();
  const registry = useContext(SheetRegistryContext);
  const shown = useRef<SheetContent>(null);
  const isOpen = !!content;

  function show(next: SheetContent | null) {
    if (next && next !== shown.current) {
      shown.current = next;
      registry?.show(id, next);
    }
  }

  useLayoutEffect(() => show(content));
  useLayoutEffect(() => {
    if (isOpen) {
      return () => {
        shown.current = null;
        registry?.hide(id);
      };
    }
  }, [registry, id, isOpen]);
  return show;
}

/**
 * A bottom sheet, open for as long as it is mounted. The host draws it a moment after this
 * renders, so the state of a text field belongs in a component inside the sheet.
 */
export function Sheet(content: SheetContent) {
  useSheet(content);
  return null;
}
