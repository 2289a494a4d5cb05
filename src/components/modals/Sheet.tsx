import { useContext, useId, useLayoutEffect } from 'react';
import type { SheetContent } from './SheetFrame';
import { SheetRegistryContext } from './SheetHost';

/**
 * A bottom sheet, open for as long as it is mounted. The host draws it a moment after this
 * renders, so the state of a text field belongs in a component inside the sheet.
 */
export function Sheet(content: SheetContent) {
  const id = useId();
  const registry = useContext(SheetRegistryContext);
  useLayoutEffect(() => registry?.show(id, content), [registry, id, content]);
  useLayoutEffect(() => () => registry?.hide(id), [registry, id]);
  return null;
}
